import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { PlaqueBug } from '../../../../props/PlaqueBug.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Swell } from '../../../../scenery/Swell.jsx';
import { Gloss } from '../../../../shared/Gloss.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Bay, ToothRock } from '../Bay.jsx';
import { SurfingMaple } from '../cast.jsx';

function Splash(transform) {
  return (
    <Transform {...transform}>
      <GradientPath
        d="M-50 80Q-80-170-250-220L-220-300Q-20-250 40 80Z"
        colors={['#8FF0FA', '#1FB5C9']}
      />
      <Gloss d="M-50-80Q-90-200-190-246" />
      <FoamTrail d="M-190-300Q-270-300-252-214" width={52} />
      <PolkaDots points="-300,-310 -316,-250 -240,-354 -160,-344" radius={9} />
    </Transform>
  );
}

export function WipeoutSlide() {
  return (
    <>
      <Bay horizonY={520}>
        <Sun x={90} y={80} scale={0.8} hasRays={false} />
        <Cloud x={620} y={100} variant={1} scale={0.7} />
      </Bay>
      <ToothRock x={80} y={570} scale={0.6}>
        <PlaqueBug y={-166} scale={0.7} isRunning color={COLORS.gold} />
      </ToothRock>
      <Splash x={660} y={780} scale={1.25} rotation={24} />
      <Splash x={600} y={800} scale={1.2} rotation={6} />
      <ToothRock x={470} y={730} scale={0.95} />
      <ToothRock x={230} y={790} scale={1.5} />
      <PlaqueBug x={450} y={340} scale={0.85} rotation={16} isRunning color={COLORS.purple} />
      <PlaqueBug x={270} y={460} scale={1.15} rotation={-24} isRunning />
      <Swell ridge={[900, 850, 760, 680, 520]} />
      <SurfingMaple
        x={880}
        y={620}
        scale={1.05}
        rotation={-17}
        isMirrored
        glasses={undefined}
        gaze={[1, 0]}
        expression={{ base: 'wink', mouth: 'laugh' }}
        pose={{
          lean: -10,
          headTilt: -4,
          headTurn: 0.8,
          rightHand: { x: 160, y: -190, bend: 16, gesture: 'open' },
          leftHand: { x: -160, y: -90, bend: -14 },
        }}
      />
    </>
  );
}
