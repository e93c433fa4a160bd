import { Glow } from '../../../../shared/Glow.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { AgentZiggy } from '../cast.jsx';
import { ToothExhibit } from '../evidence.jsx';
import { Laser } from '../Laser.jsx';
import { RoofVent, Rooftop } from '../Rooftop.jsx';

export function LasersSlide() {
  return (
    <>
      <Rooftop seed={8} x={-110} y={-30} scale={1.16} rotation={-4} />
      <Vignette color="#070A2B" />
      <Glow x={380} y={560} radius={400} color="#FF4F8A" opacity={0.5} />
      <Glow x={400} y={800} radius={440} radiusY={110} color="#B8D6FF" opacity={0.95} />
      <Laser x={70} y={760} rotation={4} />
      <Laser x={-40} y={330} rotation={62} />
      <Laser x={1240} y={200} rotation={-80} />
      <Laser x={706} y={750} rotation={-2} />
      <Laser x={1140} y={720} rotation={-2} />
      <ToothExhibit x={920} y={770} scale={1.1} />

      <AgentZiggy
        x={385}
        y={800}
        scale={1.3}
        expression="determined"
        gaze={[1, 0.3]}
        pose={{
          base: 'walk',
          lean: 12,
          headTilt: -8,
          offset: [0, -24],
          tailRotation: -34,
          leftHand: { x: -130, y: -190, bend: 18, gesture: 'open' },
          rightHand: { x: 186, y: -166, bend: 20, gesture: 'open' },
          leftFoot: { x: -26, y: -8, rotation: 40 },
          rightFoot: { x: 122, y: -74, bend: 28, rotation: 26 },
        }}
      />
      <Laser x={470} y={770} rotation={112} />
      <Laser x={900} y={810} rotation={-95} />
      <RoofVent x={1150} y={1010} isMirrored />
    </>
  );
}
