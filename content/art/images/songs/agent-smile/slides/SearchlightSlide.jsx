import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { BrickWall } from '../../../../scenery/BrickWall.jsx';
import { LightBeam } from '../../../../scenery/LightBeam.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { AgentZiggy } from '../cast.jsx';
import { RoofVent, Rooftop, WaterTower } from '../Rooftop.jsx';

export function SearchlightSlide() {
  return (
    <>
      <Rooftop>
        <LightBeam x={1000} y={700} rotation={192} width={260} color="#9FE8FF" />
        <LightBeam x={140} y={700} rotation={170} width={220} color="#9FE8FF" />
      </Rooftop>
      <WaterTower x={1090} y={690} scale={1.05} />
      <BrickWall x={200} y={110} width={740} height={640} color="#3F3F94" />
      <Vignette color="#070A2B" />
      <Glow x={570} y={450} radius={560} color="#FFB85C" />
      <circle cx={570} cy={450} r={335} fill="#FFE36B" fillOpacity={0.93} />
      <ellipse cx={570} cy={790} rx={340} ry={52} fill="#F5CF66" />
      <AgentZiggy
        x={550}
        y={795}
        scale={1.5}
        expression={{ base: 'grin', brows: ['firm', 'raised'] }}
        gaze={[-0.5, 0]}
        pose={{
          base: 'hands-on-hips',
          lean: -4,
          headTilt: -3,
          rightHand: { x: 150, y: -170, bend: 26 },
          rightFoot: { x: 76 },
        }}
        heldRight={<GrippedToothbrush scale={1.2} rotation={4} />}
      />
      <RoofVent x={70} y={960} scale={1.2} />
    </>
  );
}
