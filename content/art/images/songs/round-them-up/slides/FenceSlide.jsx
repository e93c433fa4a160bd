import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Tooth } from '../../../../props/Tooth.jsx';
import { Cactus } from '../../../../scenery/Cactus.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FloatingBubbles } from '../../../../scenery/FloatingBubbles.jsx';
import { Grass } from '../../../../scenery/Grass.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Biscuit, Hazel } from '../cast.jsx';
import { Desert } from '../Ranch.jsx';

const POSTS = [
  { x: 10, y: 474, scale: 0.3 },
  { x: 84, y: 496, scale: 0.4 },
  { x: 182, y: 526, scale: 0.52 },
  { x: 310, y: 564, scale: 0.7 },
  { x: 480, y: 616, scale: 0.92 },
  { x: 704, y: 684, scale: 1.22 },
  { x: 1170, y: 800, scale: 1.6 },
];

function ToothFence() {
  return (
    <>
      <path d="M0 434L1200 600V640L0 441ZM0 448L1200 690V730L0 455Z" fill={COLORS.brown} />
      {POSTS.map((post) => (
        <Transform key={post.x} {...post}>
          <CastShadow radius={84} />
          <Tooth />
        </Transform>
      ))}
    </>
  );
}

export function FenceSlide() {
  return (
    <>
      <Desert horizonY={400} skyColors={['#6FA8F5', '#BDE3FA', '#FFE9C9']} sandColor="#F7B56E">
        <Sun x={340} y={100} scale={0.6} />
        <Cloud x={700} y={140} variant={2} />
      </Desert>
      <Cactus x={620} y={450} scale={0.5} />
      <ToothFence />
      <Hazel
        x={300}
        y={716}
        scale={0.7}
        expression="joy"
        pose={{ base: 'reach', rightHand: { x: 150, y: -140, gesture: undefined } }}
        heldRight={<GrippedToothbrush color={COLORS.pink} rotation={36} scale={1.6} />}
      />
      <Biscuit
        x={950}
        y={790}
        scale={1.05}
        isMirrored
        expression="sing"
        pose={{
          base: 'dance',
          lean: -2,
          headTurn: 0.6,
          leftHand: { x: -82, y: -86, bend: -30, gesture: undefined },
          rightHand: { x: 156, y: -150, gesture: undefined },
        }}
        heldRight={<GrippedToothbrush color={COLORS.purple} rotation={36} scale={1.1} />}
      />
      <FoamTrail
        d="M700 570Q660 560 656 516M490 548Q520 540 524 506"
        width={30}
        shadeColor={COLORS.sky}
      />
      <Twinkles points="640,490 530,470 96,436" scale={1.2} />
      <FloatingBubbles area={[440, 250, 340, 190]} count={6} />
      <Rock x={620} y={820} color="#D97A55" scale={0.7} />
      <Grass area={[0, 860, 860, 50]} count={9} color="#A89A3F" scaleRange={[1, 1.8]} />
    </>
  );
}
