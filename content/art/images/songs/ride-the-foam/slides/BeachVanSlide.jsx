import { Crab } from '../../../../props/Crab.jsx';
import { Seashell } from '../../../../props/Seashell.jsx';
import { Surfboard } from '../../../../props/Surfboard.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { DistantBirds } from '../../../../scenery/DistantBirds.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { PalmTree } from '../../../../scenery/PalmTree.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Bay } from '../Bay.jsx';
import { Bruno, Maple } from '../cast.jsx';
import { BeachVan } from '../landmarks.jsx';

export function BeachVanSlide() {
  return (
    <>
      <Bay
        skyColors={['#5B2FA8', '#FF6B9D', '#FFB45C']}
        seaColors={['#FFB08A', '#5B43C9']}
        horizonY={440}
      >
        <Glow x={330} y={340} radius={460} />
        <GradientPath d="M150 440A200 200 0 1 1 510 440Z" colors={['#FFF6B0', '#FFC95C']} />
        <DistantBirds area={[520, 90, 240, 110]} />
      </Bay>
      <Hill ridge={[540, 570, 580, 550]} color="#F7BE8F" bottomColor="#D98A8F" />
      <Tint color="#4B2585" amount={0.7}>
        <PalmTree x={-30} y={580} />
        <PalmTree x={1220} y={580} isMirrored />
      </Tint>
      <BeachVan x={280} y={640} scale={0.82} />
      {[COLORS.pink, COLORS.gold, COLORS.purple].map((color, index) => (
        <Transform key={color} x={950 + index * 76} y={640 + index * 14}>
          <CastShadow radius={50} />
          <Surfboard rotation={index * 4} scale={0.86} color={color} />
        </Transform>
      ))}
      <Bruno
        x={820}
        y={770}
        scale={1.25}
        expression="grin"
        glasses="sunglasses"
        pose={{ base: 'hands-on-hips', lean: -4, headTilt: 8, headTurn: -0.2 }}
      />
      <Maple
        x={590}
        y={830}
        scale={1.05}
        glasses={undefined}
        expression={{ base: 'wink', mouth: 'grin' }}
        pose={{
          base: 'hands-on-hips',
          lean: 2,
          headTilt: -9,
          tailRotation: -24,
          leftHand: { x: -160, y: -180, bend: 18, gesture: 'open' },
        }}
      />
      <Crab x={250} y={790} scale={0.5} />
      <Seashell x={980} y={850} scale={0.36} rotation={14} />
      <CornerLeaves color="#5B3A8F" scale={0.65} />
    </>
  );
}
