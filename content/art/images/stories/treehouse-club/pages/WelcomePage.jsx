import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { Foliage } from '../../../../scenery/Foliage.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { TreeLine } from '../../../../scenery/TreeLine.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Hazel, LittleAcorn, Maple, Milo } from '../cast.jsx';
import { PALETTE, WOODS_COLORS } from '../palette.js';
import { ClubFlag, Ladder } from '../props.jsx';
import { Treehouse } from '../Treehouse.jsx';

const FLAG_POSE = {
  base: 'dance',
  lean: -5,
  leftHand: { x: -140, y: -160 },
  rightHand: { x: 148, y: -196, bend: 16, gesture: undefined },
};

export function WelcomePage() {
  return (
    <>
      <Sky colors={WOODS_COLORS.bright.sky} height={900} horizonY={820} />
      <Glow x={40} y={380} radius={420} color="#FFF3B8" opacity={0.8} />
      <Cloud x={1120} y={520} scale={0.8} />
      <Cloud x={70} y={610} scale={0.7} variant={1} />
      <TreeLine y={910} color={WOODS_COLORS.bright.far} />
      <Treehouse x={600} y={670} scale={1.3} />
      <Ladder x={400} y={990} rungCount={4} scale={1.3} rotation={3} />

      <Milo x={925} y={670} scale={0.7} pose="jump" expression="joy" headTurn={0.4} isMirrored />
      <Hazel
        x={228}
        y={670}
        scale={0.7}
        pose={{ base: 'cheer', lean: -7 }}
        expression="laugh"
        headTurn={0.4}
      />
      <Maple
        x={530}
        y={670}
        scale={1.02}
        pose={FLAG_POSE}
        expression="happy"
        heldRight={<ClubFlag x={4} y={-34} rotation={7} scale={1.1} />}
      />
      <StrokedPath
        d="M950 240Q970 270 960 306M978 226Q1004 270 988 316"
        color="#FFFFFF"
        width={7}
      />
      <LittleAcorn x={790} y={672} expression="joy" />
      <FallingLeaves area={[20, 300, 70, 460]} count={3} />
      <FallingLeaves area={[1060, 400, 120, 380]} count={3} seed={4} />
      <Foliage x={50} y={900} radiusX={220} radiusY={130} color={PALETTE.red} />
      <Foliage x={1140} y={910} radiusX={240} radiusY={130} color={PALETTE.orange} seed={3} />
      <CornerLeaves color={PALETTE.foreground} scale={0.55} />
    </>
  );
}
