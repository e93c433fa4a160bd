import { Glow } from '../../../../shared/Glow.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../../shared/Symmetric.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { PALETTE } from '../palette.js';
import { JamShelf } from './furniture.jsx';

const CLOSED_CURTAIN = {
  outline: 'M-4-500H200Q196-260 216-6Q180 14 146-4Q110 16 74-4Q36 14-4-2Z',
  folds:
    'M46-500C40-330 110-250 74-4M104-500C104-330 170-250 146-4M156-500Q160-330 186-200M0-500V0',
};
const OPEN_CURTAIN = {
  outline: 'M40-500H230V-6Q190 14 150-4Q160-120 190-200Q60-300 40-500Z',
  folds: 'M96-500Q110-320 200-206Q180-100 184 0M164-500Q166-330 214-206',
};

/** A curtained alcove. Origin at bottom center; 480 units wide and 520 high. */
export function Pantry({ isOpen, ...transform }) {
  const { outline, folds } = isOpen ? OPEN_CURTAIN : CLOSED_CURTAIN;
  return (
    <Transform {...transform}>
      <rect x={-196} y={-500} width={392} height={490} fill="#7A4038" />
      <Tint color="#7A4038" amount={0.45}>
        {[-390, -260, -130].map((y, index) => (
          <JamShelf key={y} y={y} jarCount={7} scale={0.72} isMirrored={index === 1} />
        ))}
      </Tint>
      {isOpen && <Glow y={-240} radius={250} opacity={0.9} />}
      <Symmetric>
        <ShadedPath d={outline} fill={PALETTE.red}>
          <GridRepeat x={16} y={-470} columnCount={5} rowCount={10} step={[56, 50]} stagger={28}>
            <circle r={7} fill={PALETTE.cream} opacity={0.8} />
          </GridRepeat>
          <StrokedPath d={folds} color={PALETTE.shade} width={11} opacity={0.2} />
        </ShadedPath>
        {isOpen && <StrokedPath d="M186-200L232-208" color={PALETTE.brass} width={18} />}
        <StrokedPath d="M0-500H240" color={PALETTE.darkWood} width={18} />
        <ShadedOval x={246} y={-500} rx={18} fill={PALETTE.brass} />
      </Symmetric>
    </Transform>
  );
}
