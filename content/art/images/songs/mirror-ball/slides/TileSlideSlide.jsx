import { PosedTooth } from '../../../../props/PosedTooth.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { DiscoJuniper, DiscoMabel } from '../cast.jsx';
import { DiscoBathroom } from '../DiscoBathroom.jsx';
import { MirrorBall } from '../fixtures.jsx';

export function TileSlideSlide() {
  return (
    <>
      <DiscoBathroom floorY={470} x={-40} y={-170} scale={1.2} rotation={6} />
      <MirrorBall x={1040} y={120} scale={0.7} />
      <MotionLines d="M20 590H110M40 630H130M520 620H590" />
      <DiscoMabel
        x={760}
        y={640}
        scale={1.2}
        expression="joy"
        trunk="raised"
        pose={{
          base: 'dance',
          lean: 12,
          leftHand: { x: -140, y: -150 },
          rightHand: { x: 180, y: -130 },
          leftFoot: { x: -116, y: -10, rotation: 30 },
          rightFoot: { x: 56, y: 0, bend: 18, rotation: 0 },
        }}
      />
      <DiscoJuniper
        x={270}
        y={640}
        scale={1.12}
        expression="laugh"
        pose={{
          base: 'dance',
          lean: 14,
          offset: [6, 8],
          leftHand: { x: -126, y: -220 },
          rightHand: { x: 176, y: -140 },
          leftFoot: { x: -120, y: -10, rotation: 30 },
          rightFoot: { x: 64, y: 0, bend: 20, rotation: 0 },
        }}
      />
      <CastShadow x={470} y={800} radius={90} />
      <PosedTooth x={460} y={793} scale={1.1} rotation={12} pose="disco" />
      <CastShadow x={1000} y={795} radius={90} />
      <PosedTooth x={1010} y={788} scale={1.1} rotation={-12} expression="wink" />
    </>
  );
}
