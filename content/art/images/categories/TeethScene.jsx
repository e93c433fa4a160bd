import { PlaqueBug } from '../../props/PlaqueBug.jsx';
import { Tooth } from '../../props/Tooth.jsx';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { FloatingBubbles } from '../../scenery/FloatingBubbles.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { COLORS } from '../../shared/propColors.js';
import { Twinkles } from '../../shared/Twinkles.jsx';

const GUM =
  'M0 640Q70 650 140 616Q280 684 430 616Q600 694 770 616Q920 684 1060 616Q1130 650 1200 640V900H0Z';

export function TeethScene() {
  return (
    <>
      <Sky colors={['#3CCFC4', '#8FEBDD', '#D6FBF0']} />
      <Sunburst x={600} y={520} />
      <Cloud x={80} y={620} scale={1.5} opacity={0.7} />
      <Cloud x={1130} y={620} scale={1.5} opacity={0.7} />
      <Hill ridge={[610, 590, 585, 590, 610]} color="#F2709C" />
      <Tooth x={275} y={740} scale={1.75} rotation={-4} expression="joy" />
      <Tooth x={925} y={740} scale={1.75} rotation={4} expression="wink" />
      <Tooth x={600} y={784} scale={2.3} expression="grin" />
      <GradientPath d={GUM} colors={['#FFA0BD', '#FF7AA5']} />
      <Gloss
        d="M220 678Q280 690 340 678M520 684Q600 698 680 684M860 678Q920 690 980 678"
        width={10}
        opacity={0.4}
      />
      <Toothbrush x={1110} y={190} scale={3.4} rotation={-98} color={COLORS.purple} isMirrored />
      <Cloud x={610} y={385} scale={0.75} color={COLORS.ice} />
      <FloatingBubbles area={[60, 60, 400, 290]} scaleRange={[0.5, 1.7]} />
      <FloatingBubbles area={[780, 290, 380, 130]} count={5} />
      <Twinkles points="420,400 120,440 1090,470 790,420" scale={1.7} color={COLORS.lemon} />
      <CastShadow x={1010} y={820} radius={60} />
      <PlaqueBug x={1010} y={820} scale={0.7} isRunning />
      <Cloud x={110} y={880} scale={1.5} />
      <Cloud x={760} y={915} variant={1} />
    </>
  );
}
