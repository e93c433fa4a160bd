import { CakeSlice, DiscoMabel, SugarCube } from '../cast.jsx';
import { DiscoBathroom } from '../DiscoBathroom.jsx';
import { Bathtub, MirrorBall, VelvetRope } from '../fixtures.jsx';
import { Hallway } from '../Hallway.jsx';

export function VelvetRopeSlide() {
  return (
    <>
      <DiscoBathroom floorY={560} />
      <MirrorBall x={440} y={160} scale={0.5} />
      <Bathtub x={170} y={660} scale={0.55} isMirrored />
      <Hallway />
      <DiscoMabel
        x={385}
        y={800}
        scale={1.35}
        glasses="sunglasses"
        expression="determined"
        trunk={[
          [0, 70],
          [-24, 112],
          [-70, 104],
        ]}
        pose={{
          base: 'hands-on-hips',
          headTurn: 0.5,
          headTilt: -5,
          rightHand: { x: 176, y: -176, bend: 30, gesture: 'open' },
        }}
      />
      <CakeSlice x={1035} y={745} scale={1.05} />
      <SugarCube x={795} y={755} />
      <VelvetRope x={890} y={875} />
    </>
  );
}
