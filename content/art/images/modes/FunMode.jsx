import { Character } from '../../characters/Character.jsx';
import { Confetti } from '../../scenery/Confetti.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';

export function FunMode() {
  return (
    <>
      <Sky colors={['#FFB41F', '#FFD84D', '#FFEFA3']} />
      <Sunburst x={400} y={340} opacity={0.25} />
      <Glow x={400} y={340} radius={300} color="#FFF6C9" opacity={1} />
      <Confetti area={[20, 20, 760, 420]} count={34} scaleRange={[1, 1.5]} />
      <Hill ridge={[525, 500, 525]} color="#FF9433" width={800} bottomY={600} />
      <Character
        species="panda"
        x={280}
        y={550}
        scale={1.12}
        pose={{ base: 'sit', lean: -8, rightFoot: { x: 96, y: -30 } }}
        headTilt={-4}
        expression="laugh"
        hat="party-hat"
      />
      <Character
        species="mouse"
        x={585}
        y={550}
        scale={0.88}
        pose="jump"
        headTilt={12}
        expression="laugh"
        neck="bow-tie"
      />
      <StrokedPath
        d="M80 260L44 246M76 304H36M86 346L52 364M420 130L430 96M454 150L480 124"
        color="#FFFFFF"
        width={11}
      />
    </>
  );
}
