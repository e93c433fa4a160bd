import { Globe } from '../../props/Globe.jsx';
import { HotAirBalloon } from '../../props/HotAirBalloon.jsx';
import { Sailboat } from '../../props/Sailboat.jsx';
import { StripedLighthouse } from '../../props/StripedLighthouse.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { Moon } from '../../scenery/Moon.jsx';
import { Mountain } from '../../scenery/Mountain.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { PalmTree } from '../../scenery/PalmTree.jsx';
import { PineTree } from '../../scenery/PineTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Volcano } from '../../scenery/Volcano.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { COLORS } from '../../shared/propColors.js';
import { Transform } from '../../shared/Transform.jsx';

const GLOBE_RADIUS = 310;
const LANDMARKS = [
  { angle: -28, element: <Mountain scale={0.5} y={34} color="#6F5FD1" /> },
  { angle: 30, element: <Volcano scale={0.46} y={26} /> },
  { angle: -84, element: <PineTree scale={0.36} /> },
  { angle: -68, element: <PineTree scale={0.46} /> },
  { angle: -52, element: <OakTree scale={0.32} /> },
  { angle: 3, element: <Cottage scale={0.32} roofColor={COLORS.red} /> },
  { angle: 54, element: <PalmTree scale={0.3} /> },
  { angle: 77, element: <StripedLighthouse scale={0.6} /> },
  { angle: 98, element: <Sailboat scale={0.42} y={-6} /> },
];

export function EarthScene() {
  return (
    <>
      <Sky colors={['#4A4FCF', '#6FB1F5', '#C4EEFB']} horizonY={900} />
      <StarField area={[0, 0, 1200, 420]} count={50} />
      <Sun x={140} y={190} />
      <Moon x={1060} y={200} scale={0.7} isCrescent />
      <Transform x={600} y={600}>
        <Glow radius={620} color="#FFFFFF" opacity={0.9} />
        {LANDMARKS.map(({ angle, element }) => (
          <Transform key={angle} rotation={angle}>
            <Transform y={6 - GLOBE_RADIUS}>{element}</Transform>
          </Transform>
        ))}
        <Globe scale={GLOBE_RADIUS / 100} expression="grin" />
      </Transform>
      <HotAirBalloon x={1100} y={520} scale={0.5} />
      <DistantBirds area={[50, 380, 120, 100]} />
      <Cloud x={620} y={920} scale={1.6} variant={1} />
      <Cloud x={170} y={850} scale={1.9} />
      <Cloud x={1050} y={870} scale={1.7} isMirrored />
    </>
  );
}
