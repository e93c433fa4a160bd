import { MoodyBug } from '../../../props/MoodyBug.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const DOME = 'M-150 0V-210C-150-400 150-400 150-210V0Z';
const JAR =
  'M-84-290V-270Q-130-260-130-210V-40Q-130 0-90 0H90Q130 0 130-40V-210Q130-260 84-270V-290Z';

function Glass({ d }) {
  return <path d={d} fill="#BFF0FF" fillOpacity={0.16} stroke="#BFF0FF" strokeWidth={7} />;
}

export function ToothExhibit(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={190} />
      <Glow y={-320} radius={400} color="#8FF0FF" opacity={0.8} />
      <ShadedBox y={-70} width={250} height={140} fill="#5B43C9">
        <PolkaDots points="-44,10 0,10 44,10" radius={11} color={COLORS.red} />
      </ShadedBox>
      <Transform y={-156}>
        <ShadedOval y={-12} rx={124} ry={26} fill={COLORS.crimson} />
        <Tooth y={-20} scale={1.5} expression="joy" />
        <Glass d={DOME} />
        <Gloss d="M-124-230Q-116-300-60-322" width={12} />
        <Twinkles points="100,-270 -110,-80 130,-380 -140,-370" color="#FFFFFF" scale={1.6} />
      </Transform>
      <ShadedBox y={-144} width={340} height={32} radius={14} fill={COLORS.gold} />
    </Transform>
  );
}

export function GermJar(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={150} />
      <Glow y={-140} radius={260} color={COLORS.lime} />
      <path d={JAR} fill="#2A6B9C" />
      <MoodyBug x={-36} y={-118} scale={0.72} rotation={-14} color="#FFB23D" />
      <MoodyBug x={44} y={-108} scale={0.72} rotation={14} color="#4FD6C0" />
      <MoodyBug x={-56} y={-6} scale={0.8} />
      <MoodyBug x={58} y={-6} scale={0.76} color="#C58BFF" />
      <Glass d={JAR} />
      <Gloss d="M-110-150V-206Q-110-236-86-246" width={10} />
      <ShadedBox y={-300} width={204} height={44} radius={14} fill={COLORS.red}>
        <Gloss d="M-70-10V8M-35-10V8M0-10V8M35-10V8M70-10V8" opacity={0.35} />
      </ShadedBox>
    </Transform>
  );
}

export function HeistPlan(transform) {
  return (
    <ShadedBox width={210} height={130} fill="#2F7FE0" {...transform}>
      <rect x={-96} y={-56} width={192} height={112} fill="none" stroke="white" strokeWidth={3} />
      <Tooth x={44} y={42} scale={0.5} />
      <StrokedPath
        d="M-78 36Q-80-40-44-6T-6-8"
        color={COLORS.lemon}
        width={6}
        strokeDasharray="4 13"
      />
      <StrokedPath d="M30-24L58 4M58-24L30 4" color={COLORS.red} width={9} />
    </ShadedBox>
  );
}
