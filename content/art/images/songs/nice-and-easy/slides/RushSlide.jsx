import { Droplet } from '../../../../props/Droplet.jsx';
import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { SoapBubble } from '../../../../props/SoapBubble.jsx';
import { FloatingBubbles } from '../../../../scenery/FloatingBubbles.jsx';
import { Grass } from '../../../../scenery/Grass.jsx';
import { LilyPad } from '../../../../scenery/LilyPad.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Clover, Moss } from '../cast.jsx';
import { BambooRaft, JungleLeaf, JungleRiver, Thicket } from '../Jungle.jsx';

const SPRAY_ANGLES = [-104, -76, -48, 42, 66, 90];

function FoamSpray(transform) {
  return (
    <Transform {...transform}>
      {SPRAY_ANGLES.map((rotation, index) => (
        <Transform key={rotation} rotation={rotation} scale={index % 2 ? 1.1 : 0.92}>
          <Droplet y={-230} rotation={180} color="#FFFFFF" />
          <FoamTrail d="M-30-290Q0-310 40-290" width={44} />
          <SoapBubble x={60} y={-220} scale={0.42} />
          <PolkaDots points="-40,-240 -10,-344" radius={9} />
        </Transform>
      ))}
    </Transform>
  );
}

export function RushSlide() {
  return (
    <>
      <JungleRiver skyColors={['#2FB8D9', '#8FE5DC', '#E0F9C8']} bankY={480} />
      <BambooRaft x={950} y={650} scale={0.56} />
      <Moss
        x={950}
        y={655}
        scale={0.95}
        isMirrored
        expression="calm"
        gaze={[1, 0]}
        pose={{
          base: 'sit',
          headTurn: 0.6,
          headTilt: -6,
          rightHand: { x: 156, y: -190, bend: 16, gesture: 'open' },
        }}
      />
      <JungleLeaf x={250} y={660} rotation={-22} scale={1.55} />
      <Thicket x={30} y={670} scale={0.6} />
      <JungleLeaf x={390} y={660} rotation={20} scale={1.6} color="#0E8A70" />
      <ShadedPath
        d="M-20 640Q420 600 660 720Q800 800 760 920H-20Z"
        fill="#FFD98F"
        lightOffset={[-22, 0]}
      />
      <Rock x={90} y={800} color="#C99A8F" mossColor={COLORS.green} />
      <Grass area={[20, 820, 680, 70]} count={8} />
      <FoamSpray x={400} y={500} />
      <Clover
        x={410}
        y={810}
        scale={1.35}
        expression={{ base: 'grin', eyes: 'squeezed', earDroop: 0.3 }}
        pose={{
          base: 'brush',
          lean: -5,
          leftHand: { x: -160, y: -150, bend: 18, gesture: 'open' },
          rightFoot: { x: 100, y: -48, bend: 14, rotation: -40 },
        }}
      />
      <FoamTrail d="M330 552Q300 580 250 560" width={34} />
      <MotionLines d="M604 556Q622 584 604 612M630 550Q654 586 630 624" />
      <FloatingBubbles area={[560, 110, 320, 180]} count={6} />
      <FoamTrail d="M190 810H290M540 830H610" width={44} />
      <LilyPad x={930} y={810} flowerColor={COLORS.pink} />
      <JungleLeaf x={1190} y={920} rotation={-28} scale={0.7} />
    </>
  );
}
