import { Crab } from '../../../../props/Crab.jsx';
import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { Starfish } from '../../../../props/Starfish.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Swell } from '../../../../scenery/Swell.jsx';
import { Bay, Islet } from '../Bay.jsx';
import { Bruno, SurfingMaple } from '../cast.jsx';
import { LifeguardTower } from '../landmarks.jsx';

export function LifeguardSlide() {
  return (
    <>
      <Bay horizonY={430}>
        <Sun x={70} y={60} scale={0.7} hasRays={false} />
        <Cloud x={720} y={140} variant={1} />
        <Islet x={620} y={430} scale={0.6} />
        <DistantBirds area={[920, 110, 220, 130]} />
      </Bay>
      <Swell ridge={[860, 820, 770, 730, 620]} />
      <path d="M0 560Q440 570 540 740T800 920H0Z" fill="#FFDF9E" />
      <FoamTrail d="M0 560Q440 570 540 740T800 920" width={36} />
      <LifeguardTower x={300} y={790} scale={1.06}>
        <Bruno
          x={-26}
          scale={0.84}
          hasShadow={false}
          gaze={[1, 0.3]}
          pose={{
            headTurn: 0.6,
            lean: -2,
            rightHand: { x: 168, y: -256, bend: 26, gesture: 'open' },
          }}
        />
      </LifeguardTower>
      <SurfingMaple
        x={880}
        y={680}
        scale={0.92}
        rotation={-5}
        isMirrored
        glasses={undefined}
        expression="joy"
        pose={{
          lean: -4,
          headTilt: -3,
          leftHand: { x: -82, y: -82, bend: -30 },
          rightHand: { x: 152, y: -214, bend: 14, gesture: 'open' },
        }}
      />
      <Crab x={520} y={860} scale={0.45} />
      <Starfish x={80} y={890} scale={0.45} rotation={14} />
    </>
  );
}
