import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { FacePlane } from '../face/FacePlane.jsx';
import { SHADE, WHITE } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';

function Ears({ ear, turn, droop }) {
  const { x, y, rotation, droopRotation = 18, element } = ear;
  return (
    <FacePlane turn={turn} depth={-3}>
      <Symmetric>
        <Transform x={x} y={y} rotation={rotation + droop * droopRotation}>
          {element}
        </Transform>
      </Symmetric>
    </FacePlane>
  );
}

/** The parts of the head that raised arms cover: mane, spikes and upright ears. */
export function HeadBack({ species, turn = 0, earDroop = 0 }) {
  return (
    <g>
      <Transform x={turn * -8}>{species.behindHead}</Transform>
      {species.ear && <Ears ear={species.ear} turn={turn} droop={earDroop} />}
    </g>
  );
}

/** The head without its face. */
export function Head({ species, turn = 0, earDroop = 0 }) {
  return (
    <g>
      <ShadedPath
        d={species.headPath}
        fill={species.colors.fur}
        lightOffset={[-10, -8]}
        shadeOpacity={0.11}
      >
        <Oval x={-48} y={-71} rx={27} ry={10} rotation={-24} fill={WHITE} opacity={0.24} />
        <FacePlane turn={turn}>{species.headMarkings}</FacePlane>
        {species.hasRim && <StrokedPath d={species.headPath} color={SHADE} width={4.5} />}
      </ShadedPath>
      {species.overHead}
      {species.frontEar && <Ears ear={species.frontEar} turn={turn} droop={earDroop} />}
    </g>
  );
}
