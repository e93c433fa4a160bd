import { GardenWindmill } from '../../props/GardenWindmill.jsx';
import { Canopy } from '../../scenery/Canopy.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Apple, Blueberries, Pear, Strawberries, Watermelon } from '../foods/fruits.jsx';
import { Cheese, Milk } from '../foods/proteins.jsx';
import { Broccoli } from '../foods/vegetables.jsx';

function PicnicBlanket() {
  return (
    <ShadedPath
      d="M170 640Q600 620 1030 640L1200 850Q600 890 0 850Z"
      fill="#FFF9EE"
      lightOffset={[0, -8]}
    >
      <GridRepeat x={220} y={620} columnCount={8} step={[110, 0]}>
        {(index) => (
          <StrokedPath
            d={`M0 0L${(index - 3.5) * 54} 280`}
            color={COLORS.blue}
            width={56}
            opacity={0.25}
          />
        )}
      </GridRepeat>
      <StrokedPath
        d="M0 670H1200M0 750H1200M0 834H1200"
        color={COLORS.blue}
        width={38}
        opacity={0.25}
      />
    </ShadedPath>
  );
}

function PicnicFood({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow y={-4} radius={84} />
      {children}
    </Transform>
  );
}

export function FoodScene() {
  return (
    <>
      <Sky />
      <Sun x={840} y={190} />
      <Cloud x={520} y={230} variant={1} scale={0.7} />
      <Transform y={-70}>
        <Meadow seed={9}>
          <GardenWindmill x={150} y={640} />
          <OakTree x={1100} y={660} scale={0.95} fruitColor={COLORS.orange} />
        </Meadow>
      </Transform>
      <Hill ridge={[790, 800, 790]} color="#5CCB78" />
      <PicnicBlanket />
      <PicnicFood x={990} y={700} scale={1.2}>
        <Milk />
      </PicnicFood>
      <PicnicFood x={220} y={690} scale={1.15}>
        <Broccoli />
      </PicnicFood>
      <PicnicFood x={770} y={720} scale={1.6}>
        <Pear />
        <PropFace x={10} y={-76} expression="joy" />
      </PicnicFood>
      <PicnicFood x={490} y={740} scale={1.9}>
        <Apple />
        <PropFace y={-82} scale={1.3} expression="grin" cheekColor={COLORS.blush} />
      </PicnicFood>
      <Transform x={270} y={715}>
        <Watermelon />
      </Transform>
      <PicnicFood x={900} y={820} scale={0.85}>
        <Cheese />
      </PicnicFood>
      <PicnicFood x={670} y={820} scale={0.9}>
        <Strawberries />
      </PicnicFood>
      <PicnicFood x={470} y={840} scale={0.65}>
        <Blueberries />
      </PicnicFood>
      <Canopy color="#35B879" fruitColor={COLORS.red} />
      <CornerLeaves scale={0.6} />
    </>
  );
}
