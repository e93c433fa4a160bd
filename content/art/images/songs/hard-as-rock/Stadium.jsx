import { LightBeam } from '../../../scenery/LightBeam.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const CROWD_COLORS = ['#FF7A8A', '#7D4FD1', '#FFD27A', '#5B36A8', '#9A5BE0'];

/** The stands behind a stage whose floor starts at y = 690. `children` are in the sky. */
export function Stadium({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <Sky colors={['#120A33', '#43126B', '#E0356B']} />
      {children}
      <ShadedPath d="M0 380Q600 600 1200 380V700H0Z" fill="#25114F">
        <Scatter area={[0, 400, 1200, 290]} count={170}>
          {(index) => <circle r={7} fill={CROWD_COLORS[index % CROWD_COLORS.length]} />}
        </Scatter>
      </ShadedPath>
      <StrokedPath d="M0 380Q600 600 1200 380M0 510Q600 660 1200 510" color="#8A35B8" width={12} />
      <GradientPath d="M0 690H1200V900H0Z" colors={['#54338F', '#1B0F40']} />
      <StrokedPath d="M0 690H1200" color="#3FE0FF" width={8} />
    </Transform>
  );
}

export function LightingTruss() {
  return (
    <>
      <StrokedPath d="M0 20H1200M0 70H1200" color="#7468B0" width={9} />
      <GridRepeat y={20} columnCount={15} step={[80, 0]}>
        <StrokedPath d="M0 0L40 50L80 0" color="#7468B0" width={6} />
      </GridRepeat>
      <GridRepeat x={120} y={90} columnCount={4} step={[320, 0]}>
        {(index) => (
          <Transform rotation={-24 + index * 16}>
            <LightBeam color={index % 3 ? '#FF6BC2' : '#4FE3FF'} width={380} />
            <ShadedBox width={60} height={60} radius={14} fill="#3B2F6B" />
            <ellipse cy={28} rx={28} ry={11} fill="white" />
          </Transform>
        )}
      </GridRepeat>
    </>
  );
}

export function Floodlight(transform) {
  return (
    <Transform {...transform}>
      <Glow radius={240} color="#6FD6FF" opacity={0.8} />
      <StrokedPath d="M0 0V260" color="#7468B0" width={14} />
      <ShadedBox width={170} height={94} radius={14} fill="#54478C" />
      <GridRepeat x={-57} y={-20} columnCount={4} rowCount={2} step={[38, 40]}>
        <circle r={15} fill="white" />
      </GridRepeat>
    </Transform>
  );
}

const FAN_EARS = [
  'M-50-30L-48-92L-8-54M50-30L48-92L8-54',
  'M-34-40C-64-150 0-150-8-50M34-40C64-150 0-150 8-50',
  'M-54-20A26 26 0 1 1-16-54M54-20A26 26 0 1 0 16-54',
];

export function FrontRow() {
  return (
    <GridRepeat x={40} y={900} columnCount={7} step={[186, 0]}>
      {(index) => (
        <Transform rotation={index % 2 ? 8 : -8} scale={0.9}>
          <StrokedPath d="M90-70L100-126" color={index % 2 ? '#4FE3FF' : COLORS.pink} width={13} />
          <StrokedPath d="M50 40Q88 0 90-64" color="#0E0729" width={30} />
          <path d={FAN_EARS[index % FAN_EARS.length]} fill="#0E0729" />
          <ellipse rx={66} ry={60} fill="#0E0729" />
        </Transform>
      )}
    </GridRepeat>
  );
}

/** Seats shaped like teeth on a gum-colored tier. Origin at the left end of the tier. */
export function SeatRow(transform) {
  return (
    <Transform {...transform}>
      <GradientPath d="M-200-20H2200V260H-200Z" colors={['#D9447E', '#54176B']} />
      <GridRepeat columnCount={13} step={[150, 0]}>
        <ShadedPath
          d="M-56-20L-64-100Q-62-146-20-136Q0-128 20-136Q62-146 64-100L56-20Z"
          fill="#F4F4FF"
        />
        <StrokedPath d="M-40 0V22M40 0V22M-75-50V-10" color="#3B2F6B" width={12} />
        <rect
          x={-64}
          y={-30}
          width={128}
          height={32}
          rx={15}
          fill="white"
          stroke="#C9C4EE"
          strokeWidth={4}
        />
      </GridRepeat>
    </Transform>
  );
}
