import { rotatePoint } from '../../../../characters/geometry.js';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { Leaf } from '../../../../scenery/Leaf.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Hazel, LittleAcorn, Mabel, Maple, Milo } from '../cast.jsx';
import { LEAF_COLORS, PALETTE, WOODS_COLORS } from '../palette.js';
import { ClubFlag, Cookie } from '../props.jsx';
import { Woods } from '../Woods.jsx';

/** A heap of leaves centered on the origin. */
function LeafHeap({ radiusX, radiusY, color, seed, ...transform }) {
  const rimLeafCount = Math.round(radiusX / 11);
  return (
    <Transform {...transform}>
      <ellipse rx={radiusX} ry={radiusY} fill={color} />
      {Array.from({ length: rimLeafCount }, (_, index) => {
        const angle = (index / (rimLeafCount - 1)) * 180 - 90;
        const [x, y] = rotatePoint([0, -0.9], angle);
        return (
          <Leaf
            key={index}
            x={x * radiusX}
            y={y * radiusY}
            rotation={angle + ((index * 47) % 110) - 55}
            color={LEAF_COLORS[index % LEAF_COLORS.length]}
          />
        );
      })}
      <FallingLeaves
        area={[-radiusX * 0.8, -radiusY * 0.7, radiusX * 1.6, radiusY * 1.3]}
        count={Math.round((radiusX * radiusY) / 900)}
        colors={LEAF_COLORS}
        scaleRange={[0.8, 1.25]}
        seed={seed}
      />
    </Transform>
  );
}

export function LeafPilePage() {
  return (
    <>
      <Woods colors={WOODS_COLORS.golden} horizonY={640}>
        <Sunburst x={600} y={520} opacity={0.26} />
      </Woods>
      <FallingLeaves
        area={[20, 30, 1160, 520]}
        count={40}
        colors={LEAF_COLORS}
        scaleRange={[0.6, 1.2]}
        seed={4}
      />
      <ClubFlag x={876} y={520} scale={1.35} rotation={4} />
      <LeafHeap x={640} y={800} radiusX={540} radiusY={300} color="#D9602F" seed={2} />
      <Mabel
        x={590}
        y={760}
        scale={1.42}
        pose={{
          base: 'cheer',
          lean: -4,
          headTilt: -4,
          leftHand: { x: -160, y: -160 },
          rightHand: { x: 156, y: -170 },
        }}
        expression="joy"
        trunk={[
          [48, 62],
          [108, 60],
          [146, 4],
        ]}
        hasShadow={false}
      />
      <Maple
        x={970}
        y={790}
        scale={0.86}
        rotation={12}
        pose="cheer"
        expression="laugh"
        hasShadow={false}
        isMirrored
      />
      <Hazel
        x={260}
        y={830}
        scale={0.8}
        rotation={-14}
        pose="cheer"
        expression="joy"
        heldLeft={<Cookie y={-30} scale={1.2} />}
        hasShadow={false}
      />
      <Milo
        x={205}
        y={450}
        scale={0.56}
        rotation={-16}
        pose="jump"
        expression="laugh"
        heldRight={<Cookie y={-34} scale={1.4} />}
        hasShadow={false}
      />
      <StrokedPath d="M170 440Q176 480 196 510M214 424Q220 460 240 486" color="#FFFFFF" width={8} />
      <LeafHeap x={590} y={810} radiusX={260} radiusY={130} color={PALETTE.orange} seed={3} />
      <LeafHeap x={970} y={880} radiusX={290} radiusY={130} color="#E8702F" seed={5} />
      <LeafHeap x={250} y={900} radiusX={330} radiusY={110} color="#E8702F" seed={6} />
      <LittleAcorn x={660} y={262} rotation={18} expression="joy" />
    </>
  );
}
