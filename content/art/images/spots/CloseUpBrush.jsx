import { Gloss } from '../../shared/Gloss.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

const HANDLE =
  'M-100 84H100Q130 86 170 96C260 100 300 74 400 74H560C610 74 610 144 560 144H400C300 144 260 126 170 128Q130 134 100 136H-100C-136 136-136 84-100 84Z';
const TUFT_OFFSETS = [-3, 3, -2, 2, -1, 1, 0];

/** Lies with its bristles up and its handle to the right. Origin at the center of the bristle tips. */
export function CloseUpBrush({ color = COLORS.purple, isFrayed, ...transform }) {
  return (
    <Transform {...transform}>
      {TUFT_OFFSETS.map((offset) => {
        const x = offset * 27;
        const tuft = isFrayed
          ? `M${x} 90Q${x} 40 ${x * 1.8} ${6 + offset ** 2 * 3.5}`
          : `M${x} 90V12`;
        return (
          <g key={offset}>
            <StrokedPath d={tuft} color={isFrayed ? '#D1BC94' : '#9CC4EB'} width={27} />
            <StrokedPath d={tuft} color={isFrayed ? COLORS.cream : '#FFFFFF'} width={20} />
          </g>
        );
      })}
      <ShadedPath d={HANDLE} fill={color} lightOffset={[0, -12]} shadeOpacity={0.2} />
      <Gloss d="M-96 100H20" opacity={0.45} />
    </Transform>
  );
}
