import { BeachBall } from '../../../props/BeachBall.jsx';
import { BerryBasket } from '../../../props/BerryBasket.jsx';
import { OpenStorybook } from '../../../props/OpenStorybook.jsx';
import { RainBoot } from '../../../props/RainBoot.jsx';
import { WateringCan } from '../../../props/WateringCan.jsx';
import { Bunting } from '../../../scenery/Bunting.jsx';
import { Bush } from '../../../scenery/Bush.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const SHOP_COLORS = [
  ['#FFD3DF', COLORS.pink],
  ['#FFF0B8', COLORS.orange],
  ['#C6F2E2', COLORS.mint],
  ['#E3D4FF', COLORS.purple],
  ['#FFDFC2', COLORS.red],
];
const GABLES = [
  'M-130-330L0-430L130-330Z',
  'M-126-330C-110-450 110-450 126-330Z',
  'M-130-330L-96-400H96L130-330Z',
];
const SHOP_GOODS = [
  <BerryBasket key="berries" />,
  <BeachBall key="ball" />,
  <WateringCan key="can" />,
  <RainBoot key="boot" />,
  <OpenStorybook key="book" />,
];

function Shop({ variant }) {
  const [wallColor, trimColor] = SHOP_COLORS[variant % SHOP_COLORS.length];
  return (
    <>
      <ShadedBox y={-170} width={240} height={340} fill={wallColor} />
      <ShadedPath d={GABLES[variant % GABLES.length]} fill={trimColor} />
      <Symmetric>
        <path
          d="M26-226V-280C26-314 82-314 82-280V-226Z"
          fill={COLORS.sky}
          stroke="white"
          strokeWidth={7}
        />
        <StrokedPath d="M22-222H86" color={trimColor} width={12} />
      </Symmetric>
      <rect
        x={-100}
        y={-140}
        width={116}
        height={104}
        rx={8}
        fill={COLORS.ice}
        stroke="white"
        strokeWidth={7}
      />
      <Transform x={-42} y={-40} scale={0.36}>
        {SHOP_GOODS[variant % SHOP_GOODS.length]}
      </Transform>
      <ShadedBox x={68} y={-66} width={62} height={132} fill={trimColor}>
        <circle cx={-16} cy={12} r={6} fill="white" />
      </ShadedBox>
      <GridRepeat x={-119} y={-190} columnCount={7} step={[34, 0]}>
        {(index) => (
          <path d="M0 0H34V48A17 17 0 0 1 0 48Z" fill={index % 2 ? 'white' : trimColor} />
        )}
      </GridRepeat>
    </>
  );
}

/** Shops that stand on y = 590, behind a cobbled road. `shopScale` sets their distance. */
export function Street({ firstVariant = 0, shopScale = 1, ...transform }) {
  return (
    <Transform {...transform}>
      <Sky colors={['#35B2F5', '#9FE2FF', '#FFF6D9']} />
      <Glow x={100} y={40} radius={420} color="#FFFBE0" opacity={0.9} />
      <Cloud x={330} y={130} scale={0.8} />
      <Cloud x={1000} y={110} variant={1} scale={0.8} />
      <TreeLine y={590 - 300 * shopScale} />
      <Tint color="#EAF7FF" amount={0.22}>
        <Transform y={590} scale={shopScale}>
          <GridRepeat x={110} columnCount={Math.ceil(5 / shopScale)} step={[244, 0]}>
            {(index) => <Shop variant={firstVariant + index} />}
          </GridRepeat>
        </Transform>
      </Tint>
      <GradientPath d="M0 590H1200V1000H0Z" colors={['#FFE7B8', '#EDAE73']} />
      <path d="M0 590H1200V626H0Z" fill="#F1E6FA" />
      <StrokedPath d="M0 628H1200" color="#C9B5E3" width={10} />
      <Scatter area={[0, 655, 1200, 260]} count={46} opacity={0.35}>
        <rect width={54} height={17} rx={9} fill="#D9935A" />
      </Scatter>
    </Transform>
  );
}

export function StreetFlags() {
  return (
    <>
      <Bunting start={[-20, 20]} end={[640, -10]} count={8} scale={1.3} sag={70} />
      <Bunting start={[600, -10]} end={[1220, 50]} count={8} scale={1.3} sag={70} />
    </>
  );
}

export function FlowerBeds() {
  return (
    <>
      <Bush x={30} y={940} berryColor={COLORS.pink} />
      <Bush x={1170} y={940} berryColor={COLORS.lemon} seed={3} />
    </>
  );
}
