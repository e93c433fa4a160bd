import { Character } from '../../characters/Character.jsx';
import { MusicNote } from '../../props/MusicNote.jsx';
import { Bunting } from '../../scenery/Bunting.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { SKY_COLORS, Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { WoodFloor } from '../../scenery/WoodFloor.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS, RAINBOW_COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Mallet, ToyDrum } from './ToyDrum.jsx';

function Guitar(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0-76C50-76 54-36 42-16C86 20 70 84 0 84S-86 20-42-16C-54-36-50-76 0-76Z"
        fill={COLORS.gold}
      />
      <StrokedPath d="M0-40V-170" color={COLORS.bark} width={22} />
      <ShadedBox y={-186} width={36} height={46} radius={10} fill={COLORS.orange} />
      <circle cy={-6} r={22} fill={COLORS.bark} />
      <StrokedPath d="M-20 46H20" color={COLORS.bark} width={11} />
      <StrokedPath d="M-6 46V-186M0 46V-192M6 46V-186" color={COLORS.cream} width={1.8} />
    </Transform>
  );
}

function Xylophone(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-130-104L130-88M-130-46L130-62M-110-46V0M110-60V0"
        color={COLORS.brown}
        width={12}
      />
      {RAINBOW_COLORS.map((color, index) => (
        <ShadedBox
          key={color}
          x={-105 + index * 42}
          y={-76}
          width={36}
          height={112 - index * 10}
          radius={10}
          fill={color}
        >
          <PolkaDots points="0,-20 0,20" radius={3.5} />
        </ShadedBox>
      ))}
    </Transform>
  );
}

const GUITAR_POSE = {
  base: 'dance',
  leftHand: { x: -40, y: -96, bend: -20, layer: 'front' },
  rightHand: { x: 110, y: -150 },
};
const NOTE_POSITIONS = [
  [150, 290],
  [330, 240],
  [480, 260],
  [720, 230],
  [880, 290],
  [1060, 260],
];

export function MusicScene() {
  return (
    <>
      <Sky colors={SKY_COLORS.sunset} />
      <StarField area={[0, 0, 1200, 240]} count={30} />
      <Sunburst x={600} y={620} opacity={0.1} />
      <TreeLine y={620} color="#B56BB8" scale={1.2} />
      <WoodFloor y={640} />
      <Glow x={600} y={740} radius={560} radiusY={140} color="#FFF3B8" />
      <Bunting start={[-20, 40]} end={[1220, 40]} count={13} sag={70} hasLights />
      {NOTE_POSITIONS.map(([x, y], index) => (
        <MusicNote
          key={x}
          x={x}
          y={y}
          rotation={index % 2 ? 12 : -12}
          isBeamed={index % 2 === 1}
          color={index % 3 ? '#FFFFFF' : COLORS.lemon}
        />
      ))}
      <Character
        species="bear"
        x={260}
        y={720}
        scale={0.9}
        pose="shrug"
        expression="joy"
        heldLeft={<Mallet rotation={-20} />}
        heldRight={<Mallet rotation={24} />}
      />
      <ToyDrum x={260} y={790} />
      <Character
        species="raccoon"
        x={610}
        y={770}
        pose={GUITAR_POSE}
        expression="sing"
        heldLeft={<Guitar x={30} rotation={68} scale={0.85} />}
      />
      <Character
        species="mouse"
        x={960}
        y={720}
        scale={0.78}
        pose="shrug"
        heldLeft={<Mallet rotation={-30} />}
        heldRight={<Mallet rotation={30} />}
      />
      <Xylophone x={960} y={800} />
      <CornerLeaves color="#5B2F96" scale={0.6} />
    </>
  );
}
