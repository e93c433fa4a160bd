import { useId } from 'react';

import { Globe } from '../../../props/Globe.jsx';
import { Planet } from '../../../props/Planet.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { NEON, NeonPath } from './Cosmos.jsx';

const HULL_PATH = 'M0-250C110-170 116 20 66 140H-66C-116 20-110-170 0-250Z';
const FIN_PATH = 'M90 20Q176 80 156 200L66 140Z';

/** Centered on the origin and pointing up; 450 units long without its exhaust. */
export function NeonRocket({ hasExhaust, ...transform }) {
  return (
    <Transform {...transform}>
      {hasExhaust && (
        <GradientPath
          d="M-52 140Q-90 280 0 520Q90 280 52 140Z"
          colors={['#FFFFFF', NEON.cyan, '#FF4FD000']}
        />
      )}
      <Symmetric>
        <path d={FIN_PATH} fill="#8F1FA8" />
        <NeonPath d={FIN_PATH} color={NEON.pink} />
      </Symmetric>
      <ShadedPath d={HULL_PATH} fill="#3D2BB5" lightOffset={[-30, 0]} shadeOpacity={0.5}>
        <path d="M-100-140Q0-110 100-140V-260H-100Z" fill={NEON.pink} />
      </ShadedPath>
      <circle cy={-40} r={42} fill={NEON.navy} />
      <NeonPath d={`${HULL_PATH}M-42-40A42 42 0 1 0 42-40A42 42 0 1 0-42-40`} />
      <NeonPath d="M10 36L-16 76H16L-10 114" color={COLORS.lemon} width={7} />
    </Transform>
  );
}

function Porthole({ children, ...transform }) {
  const id = useId();
  return (
    <Transform {...transform}>
      <ShadedOval rx={172} fill="#8F7DF0" />
      <RadialRepeat count={12}>
        <circle cy={-156} r={6} fill={COLORS.ice} />
      </RadialRepeat>
      <clipPath id={id}>
        <circle r={138} />
      </clipPath>
      <g clipPath={`url(#${id})`}>
        <circle r={138} fill="#0E0838" />
        <StarField area={[-140, -140, 280, 280]} count={20} />
        {children}
      </g>
      <NeonPath d="M-138 0A138 138 0 1 0 138 0A138 138 0 1 0-138 0" width={6} />
    </Transform>
  );
}

export function Cabin() {
  return (
    <>
      <Sky colors={['#2B1A85', '#5238C9', '#2B1A85']} horizonY={900} />
      <Transform x={600} y={420} rotation={-9}>
        <StrokedPath d="M-210-500V500M210-500V500" color={NEON.navy} width={10} opacity={0.4} />
        <path d="M-800-600H800V-310H-800ZM-800 290H800V700H-800Z" fill={NEON.navy} />
        <NeonPath d="M-800-310H800M-800 290H800" color={NEON.pink} width={10} />
        <Porthole x={-420} y={-70}>
          <Globe x={-30} y={70} scale={1.2} />
        </Porthole>
        <Porthole y={-70} />
        <Porthole x={420} y={-70}>
          <Planet x={30} y={-40} scale={0.6} ringColor={NEON.pink} />
        </Porthole>
        <GridRepeat x={-680} y={330} columnCount={5} step={[280, 0]}>
          <rect width={250} height={110} rx={20} fill="#3D2BB5" />
          <NeonPath d="M24 56H48L64 26L86 84L102 56H130" width={5} />
          <PolkaDots points="172,36 214,76" radius={13} color={NEON.pink} />
          <PolkaDots points="214,36 172,76" radius={13} color={COLORS.lemon} />
        </GridRepeat>
      </Transform>
    </>
  );
}
