import { Droplet } from '../../../../props/Droplet.jsx';
import { StumpHouse } from '../../../../scenery/StumpHouse.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { Caterpillar, Hazel } from '../cast.jsx';
import { Cabbage, CabbageRow, ForegroundCabbages, Garden } from '../Garden.jsx';
import { PALETTE } from '../palette.js';
import { Star, Stardust } from '../Star.jsx';

const COMFORTING_POSE = {
  lean: 7,
  headTilt: 3,
  headTurn: 0.7,
  bodyTurn: 0.6,
  leftHand: { x: -96, y: -96, bend: -12 },
  rightHand: { x: 170, y: -116, bend: 10, gesture: 'spread' },
  leftFoot: { x: -54, y: -8, rotation: 28 },
};

export function LandingPage() {
  return (
    <>
      <Garden sky="twilight" groundY={540} mountainX={600}>
        <StumpHouse x={100} y={585} scale={0.58} />
      </Garden>
      <GradientPath
        d="M1190-10Q960 130 700 430L900 500Q1020 190 1200-10Z"
        colors={['#FF9AC2', PALETTE.starlight]}
        opacity={0.45}
      />
      <Stardust area={[900, 60, 220, 280]} />
      <CabbageRow y={715} scale={0.72} />
      <ShadedOval x={770} y={765} rx={260} ry={44} fill={PALETTE.soil} />
      <Star x={790} y={515} scale={2.9} rotation={18} expression="sad" gaze={[-1, 0.3]} />
      <Droplet x={842} y={622} color="#6FD0FF" />
      <Cabbage x={610} y={785} rotation={-10} />
      <Cabbage x={865} y={812} rotation={6} isSquashed />
      <Cabbage x={1040} y={790} rotation={16} />
      <Hazel
        x={375}
        y={790}
        scale={1.14}
        pose={COMFORTING_POSE}
        expression={{ base: 'calm', brows: 'worried' }}
        gaze={[1, 0]}
      />
      <Caterpillar x={1062} y={698} expression="surprised" isMirrored />
      <ForegroundCabbages />
    </>
  );
}
