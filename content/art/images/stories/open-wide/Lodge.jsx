import { Tooth } from '../../../props/Tooth.jsx';
import { Bush } from '../../../scenery/Bush.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** The cut end of a log, centered on the origin, with radius 27. */
export function LogEnd(transform) {
  return (
    <ShadedOval rx={27} fill={darkenColor(PALETTE.log, 0.1)} {...transform}>
      <circle r={21} fill={PALETTE.logEnd} />
      <StrokedPath d="M0 0C8-4 8 10-2 10C-18 8-12-14 4-13" color={PALETTE.log} width={3} />
    </ShadedOval>
  );
}

/** The clinic from outside, 640 units wide. The origin is the threshold, where `children` stand. */
export function Lodge({ signRotation = 0, children, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M-250-330L0-540L250-330Z" fill={PALETTE.logEnd} />
      <GridRepeat y={-325} rowCount={7} step={[0, 50]}>
        <ShadedBox width={540} height={52} radius={24} fill={PALETTE.log} />
        <LogEnd x={-262} />
        <LogEnd x={262} />
      </GridRepeat>
      <StrokedPath
        d="M-310-330Q-130-420 0-540Q130-420 310-330"
        color={darkenColor(PALETTE.roof)}
        width={64}
        strokeDasharray="1 44"
        transform="translate(0 18)"
      />
      <StrokedPath d="M-310-330Q-130-420 0-540Q130-420 310-330" color={PALETTE.roof} width={58} />
      <path
        d="M-116 0V-200C-116-350 116-350 116-200V0Z"
        fill={PALETTE.wall}
        stroke="#FFFFFF"
        strokeWidth={16}
      />
      <Symmetric>
        <RoundWindow x={182} y={-200} scale={1.2} frameColor="#FFFFFF" />
        <Bush x={215} y={6} scale={0.6} berryColor={PALETTE.pink} />
      </Symmetric>
      <ShadedBox y={14} width={340} height={32} radius={14} fill={PALETTE.logEnd} />
      <Transform x={-56} y={-456} rotation={signRotation}>
        <ShadedBox x={56} y={56} width={170} height={140} radius={30} fill={PALETTE.pink} />
        <Tooth x={56} y={112} scale={0.66} expression={signRotation ? 'surprised' : 'happy'} />
        <circle cx={-8} cy={4} r={6} fill={COLORS.gold} />
      </Transform>
      {children}
    </Transform>
  );
}
