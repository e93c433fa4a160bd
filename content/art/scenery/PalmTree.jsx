import { GridRepeat } from '../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { COLORS } from '../shared/propColors.js';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';

const FROND = 'M0 0C50-80 170-76 226 26L186 2L180-16L166-6L134-14L126-34L112-16L78-14L72-30L58-12Z';

/** Origin at the base of a trunk that leans right; the crown is centered on (90, -460). */
export function PalmTree({ color = '#25B57A', trunkColor = '#CB8B55', ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow x={20} radius={100} />
      <ShadedPath
        d="M-36 2Q-30-270 72-466L106-456Q24-260 36 2Q0 12-36 2Z"
        fill={trunkColor}
        lightOffset={[-15, 0]}
      >
        <GridRepeat y={-420} rowCount={9} step={[0, 46]}>
          <StrokedPath d="M-50-10Q30 22 120 6" color={darkenColor(trunkColor)} width={5} />
        </GridRepeat>
      </ShadedPath>
      <Transform x={90} y={-460}>
        {[38, -48, -6].map((rotation, index) => (
          <Symmetric key={rotation}>
            <Transform rotation={rotation} scale={0.8 + index * 0.1}>
              <path d={FROND} fill={darkenColor(color, 0.2 - index * 0.1)} />
              <StrokedPath d="M14-12C70-62 150-52 200-4" color={lightenColor(color)} />
            </Transform>
          </Symmetric>
        ))}
        <ShadedOval x={-20} y={18} rx={23} fill={COLORS.bark} />
        <ShadedOval x={18} y={24} rx={23} fill={COLORS.brown} />
      </Transform>
    </Transform>
  );
}
