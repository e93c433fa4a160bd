import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Toadstool } from '../../../../scenery/Toadstool.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Hazel, LittleAcorn, Mabel, Maple, Milo } from '../cast.jsx';
import { CookiePlate, Ladder } from '../props.jsx';
import { Treehouse } from '../Treehouse.jsx';
import { Bracken, Woods } from '../Woods.jsx';

const OFFERING_POSE = {
  lean: 2,
  headTilt: -13,
  headTurn: 0.6,
  bodyTurn: 0.4,
  leftHand: { x: -6, y: -112, bend: -24, layer: 'front' },
  rightHand: { x: 150, y: -112, bend: 26 },
  leftFoot: { x: -48, y: -8, rotation: 24 },
};
const PEERING_POSE = {
  base: 'crouch',
  lean: 26,
  headTilt: -6,
  leftHand: { x: 40, y: -20 },
  rightHand: { x: 120, y: -18 },
};

export function VisitorPage() {
  return (
    <>
      <Woods horizonY={610}>
        <Sun x={130} y={170} scale={0.7} hasRays={false} color="#FFF3B8" />
        <Cloud x={370} y={130} scale={0.6} />
      </Woods>
      <Treehouse x={950} y={410} scale={0.66} />
      <Ladder x={790} y={826} rungCount={8} scale={0.92} rotation={2} />
      <Hazel
        x={1100}
        y={410}
        scale={0.38}
        pose="hold"
        expression="surprised"
        headTurn={-0.7}
        gaze={[-1, 0.5]}
      />
      <Milo
        x={798}
        y={644}
        scale={0.36}
        pose={{
          lean: 8,
          headTurn: 0.7,
          leftHand: { x: -92, y: -140 },
          rightHand: { x: 96, y: -130 },
        }}
        gaze={[1, 0.2]}
        hasShadow={false}
        isMirrored
      />
      <Maple
        x={836}
        y={410}
        scale={0.5}
        pose={PEERING_POSE}
        expression="surprised"
        gaze={[1, 0.7]}
        isMirrored
      />
      <EmphasisLines x={696} y={250} rotation={-56} scale={0.7} />
      <LightRays x={130} y={170} rotation={-36} opacity={0.22} />
      <Mabel
        x={350}
        y={810}
        scale={1.5}
        pose={OFFERING_POSE}
        gaze={[1, -0.7]}
        trunk={[
          [58, 60],
          [114, 62],
          [152, 18],
        ]}
        heldRight={<CookiePlate x={14} y={-20} scale={0.66} />}
      />
      <LittleAcorn x={950} y={672} scale={0.24} expression="surprised" />
      <Toadstool x={1080} y={820} scale={0.55} />
      <FallingLeaves area={[220, 60, 420, 150]} count={4} />
      <Bracken />
    </>
  );
}
