import { COSMETICS } from '../../../characters/cosmetics/index.js';
import { GrippingPaw } from '../../../props/GrippingPaw.jsx';
import { PlumpLeaf } from '../../../props/PlumpLeaf.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { ExpressiveFace } from '../../../shared/ExpressiveFace.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const EDGE_COLOR = '#C9D6F5';
const INCISOR = 'M-52-220H52Q74-220 72-190C70-120 56-50 0-44C-56-50-70-120-72-190Q-74-220-52-220Z';
const INCISOR_LIMBS =
  'M-62-130Q-116-110-56-86M62-130Q100-140 106-190M-18-56L-24-6H-40M18-56L30-6H46';

/** An incisor that poses for a photograph. `glasses` is a cosmetic id. */
export function FrontTooth({ glasses, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={70} />
      <StrokedPath d={INCISOR_LIMBS} color="white" width={15} />
      <StrokedPath d={INCISOR} color={EDGE_COLOR} width={8} />
      <ShadedPath d={INCISOR} fill="#FFFFFF" />
      <ExpressiveFace y={-160} scale={0.6} expression="happy" />
      <Transform y={-162} scale={0.6}>
        {COSMETICS.glasses[glasses]}
      </Transform>
    </Transform>
  );
}

/** A molar that bites a carrot. */
export function CrunchingMolar(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={84} />
      <Tooth edgeColor={EDGE_COLOR} />
      <ExpressiveFace y={-118} scale={0.64} expression="laugh" />
      <Transform x={-2} y={-88} rotation={8}>
        {[60, 90, 120].map((rotation) => (
          <PlumpLeaf key={rotation} x={70} rotation={rotation} scale={0.42} />
        ))}
        <ShadedPath d="M0-7L62-16C82-16 82 16 62 16L0 7L4 0Z" fill="#FF7A1F" lightOffset={[0, -4]}>
          <StrokedPath d="M22-10V-2M40 12V3M56-15V-5" color="#C9500F" width={2.5} />
        </ShadedPath>
      </Transform>
      <GrippingPaw x={54} y={-68} scale={0.58} color="#EEF2FF" />
      <PolkaDots points="-24,-76 -34,-64 -14,-62" radius={3.4} color="#FF7A1F" />
    </Transform>
  );
}
