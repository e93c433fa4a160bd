import { Clearing } from '../../../../scenery/Clearing.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { FloatingBubbles } from '../../../../scenery/FloatingBubbles.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { SKY_COLORS, Sky } from '../../../../scenery/Sky.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Dottie, Timber } from '../cast.jsx';
import { SinkFountain } from '../Railway.jsx';
import { Locomotive, Wagon } from '../Train.jsx';

export function LastStopSlide() {
  return (
    <>
      <Sky colors={SKY_COLORS.sunset} horizonY={460} />
      <Sun x={110} y={350} hasRays={false} color="#FFF0B0" />
      <Cloud x={260} y={150} color="#FFC4D0" variant={1} />
      <Hill ridge={[390, 450, 440, 390, 370]} color="#B983C9" />
      <Hill ridge={[560, 520, 470, 385, 375]} color="#69B58A" />
      <Tint color="#FF8FA3" amount={0.18}>
        <StrokedPath d="M900 392H1200" color={COLORS.plum} width={8} />
        <Wagon x={1210} y={388} scale={0.34} color={COLORS.blue} />
        <Locomotive x={1030} y={388} scale={0.34} isMirrored />
      </Tint>
      <Hill ridge={[600, 580, 570, 580, 560]} color="#7CC680" />
      <Clearing x={600} y={760} scale={1.4} color="#FFE3A8" />
      <SinkFountain x={610} y={650} scale={1.38} />
      <Timber
        x={260}
        y={820}
        scale={1.05}
        expression="joy"
        pose={{
          base: 'hands-on-hips',
          lean: -3,
          tailRotation: -20,
          leftHand: { x: -160, y: -236, bend: 20, gesture: 'open' },
        }}
      />
      <Dottie
        x={965}
        y={830}
        expression="wink"
        pose={{
          base: 'dance',
          lean: -2,
          leftHand: { x: -105, y: -95, bend: -8 },
          rightHand: { x: 160, y: -240 },
        }}
      />
      <FloatingBubbles area={[460, 70, 360, 150]} count={7} />
      <CornerLeaves color="#3B6F80" scale={0.6} />
    </>
  );
}
