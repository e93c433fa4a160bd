import { COLORS } from '../../../../shared/propColors.js';
import { Sparkle } from '../../../../shared/Sparkle.jsx';
import { DiscoJuniper } from '../cast.jsx';
import { DiscoBathroom } from '../DiscoBathroom.jsx';
import { Bathtub } from '../fixtures.jsx';
import { SmileBeams } from '../SmileBeams.jsx';

export function ShiningSmileSlide() {
  return (
    <>
      <DiscoBathroom floorY={740} spotCount={26} />
      <SmileBeams x={400} y={580} />
      <Bathtub x={950} y={880} scale={0.92} />
      <DiscoJuniper
        x={390}
        y={1040}
        scale={2.2}
        expression="grin"
        gaze={[0.8, -0.5]}
        pose={{ base: 'shrug', headTilt: -5, headTurn: 0.4 }}
      />
      <Sparkle x={506} y={596} scale={4.8} color={COLORS.gold} />
      <Sparkle x={506} y={596} scale={2.6} />
    </>
  );
}
