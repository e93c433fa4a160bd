import { useId } from 'react';

import { Head, HeadBack } from '../../characters/body/Head.jsx';
import { SPECIES } from '../../characters/species/index.js';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Tint } from '../../shared/Tint.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** A white FoxEmblem whose facial features are transparent. */
export function FoxSilhouette(transform) {
  const id = useId();
  return (
    <Transform {...transform}>
      <mask id={id}>
        <Tint color="#FFFFFF" amount={1}>
          <HeadBack species={SPECIES.fox} />
          <Head species={SPECIES.fox} />
        </Tint>
        <Symmetric>
          <ellipse cx={50} cy={-6} rx={16} ry={21} />
          <path d="M62-92Q72-120 90-132Q100-104 94-76Z" />
        </Symmetric>
        <path d="M-16 20Q0 14 16 20Q12 36 0 38Q-12 36-16 20ZM-44 46Q0 60 44 46C34 94-34 94-44 46Z" />
        <StrokedPath d="M-104 158H104" color="#FFFFFF" width={24} />
        <StrokedPath d="M58 150V118M80 150V116M102 150V114" color="#FFFFFF" width={16} />
      </mask>
      <rect x={-200} y={-200} width={400} height={400} fill="#FFFFFF" mask={`url(#${id})`} />
    </Transform>
  );
}
