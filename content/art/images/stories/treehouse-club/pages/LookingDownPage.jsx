import { Canopy } from '../../../../scenery/Canopy.jsx';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { OakTree } from '../../../../scenery/OakTree.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../../shared/mixColors.js';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Hazel, LittleAcorn, Maple, Milo } from '../cast.jsx';
import { LonelyClub } from '../LonelyClub.jsx';
import { LEAF_COLORS, PALETTE } from '../palette.js';
import { CookiePlate } from '../props.jsx';
import { Cabin, PorchRail } from '../Treehouse.jsx';
import { LeafLitter } from '../Woods.jsx';

const LEANING_POSE = { lean: 6, headTilt: 8, headTurn: 0.8 };
const CHIN_ON_PAW_POSE = {
  ...LEANING_POSE,
  tailRotation: 16,
  leftHand: { x: -16, y: -122, bend: -34 },
  rightHand: { x: 84, y: -176, bend: 40, layer: 'front' },
};
const CLASPED_POSE = {
  base: 'hold',
  ...LEANING_POSE,
  leftHand: { x: -24, y: -150 },
  rightHand: { x: 50, y: -150 },
};
const HAZE_COLOR = '#A48FCB';

function DistantTrees(scatter) {
  return (
    <Tint color={HAZE_COLOR} amount={0.45}>
      <Scatter {...scatter}>
        {(index) => <OakTree color={LEAF_COLORS[index % 3]} seed={index} />}
      </Scatter>
    </Tint>
  );
}

function ForestFloor() {
  return (
    <g>
      <Sky colors={[HAZE_COLOR, '#B79BC0', '#8672AE']} height={900} horizonY={900} />
      <LeafLitter top={140} count={50} opacity={0.2} />
      <DistantTrees area={[300, 40, 940, 440]} count={54} scaleRange={[0.3, 0.44]} />
      <Glow x={990} y={690} radius={340} radiusY={220} color="#FFE9CC" opacity={1} />
      <LonelyClub x={1010} y={750} scale={0.27} />
      <DistantTrees area={[300, 970, 920, 40]} count={10} scaleRange={[0.36, 0.42]} />
    </g>
  );
}

function PorchEdge() {
  return (
    <g>
      <StrokedPath d="M520 760L260 890" color={darkenColor(PALETTE.plank, 0.45)} width={48} />
      <ShadedBox x={110} y={860} width={340} height={240} fill={darkenColor(PALETTE.bark, 0.2)} />
      <GridRepeat y={752} columnCount={10} step={[80, 0]}>
        <ShadedOval rx={40} fill={darkenColor(PALETTE.plank, 0.36)} />
      </GridRepeat>
      <ShadedBox
        x={330}
        y={708}
        width={900}
        height={96}
        radius={20}
        fill={darkenColor(PALETTE.plank, 0.24)}
      />
    </g>
  );
}

export function LookingDownPage() {
  return (
    <>
      <ForestFloor />
      <Transform x={-90} y={700} scale={2.2}>
        <Cabin />
      </Transform>
      <Vignette opacity={0.4} />
      <PorchEdge />
      <Maple
        x={540}
        y={720}
        scale={1.55}
        pose={CHIN_ON_PAW_POSE}
        expression="sad"
        gaze={[1, 0.9]}
      />
      <Hazel x={135} y={700} scale={0.98} pose={CLASPED_POSE} expression="sad" gaze={[1, 0.6]} />
      <Milo x={345} y={688} scale={0.76} pose={CLASPED_POSE} expression="sad" gaze={[1, 0.6]} />
      <PorchRail x={-28} y={744} scale={1.7} postCount={10} />
      <CookiePlate x={740} y={584} scale={0.7} />
      <LittleAcorn x={694} y={700} expression="sad" />
      <Canopy x={1240} y={-60} color={PALETTE.foreground} isMirrored />
      <FallingLeaves area={[820, 330, 300, 170]} count={3} seed={2} />
    </>
  );
}
