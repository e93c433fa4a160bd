import { PlumpLeaf } from '../../props/PlumpLeaf.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

export function Carrot() {
  return (
    <Transform rotation={40}>
      <Symmetric>
        <PlumpLeaf y={-156} rotation={34} scale={0.85} color={COLORS.pine} />
      </Symmetric>
      <PlumpLeaf y={-156} />
      <ShadedPath
        d="M0-168C30-168 46-154 42-126Q32-56 10-8Q0 8-10-8Q-32-56-42-126C-46-154-30-168 0-168Z"
        fill={COLORS.orange}
      >
        <StrokedPath d="M-44-122H-14M40-94H10M-30-62H-6" color="#E0621F" width={7} />
      </ShadedPath>
    </Transform>
  );
}

export function Cucumber() {
  return (
    <g>
      <ShadedBox width={230} height={72} radius={36} rotation={-44} fill={COLORS.pine}>
        <StrokedPath
          d="M-88-16H80M-92 8H92"
          color={COLORS.green}
          width={8}
          strokeDasharray="40 16 2 16"
        />
      </ShadedBox>
      <Transform x={46} y={44}>
        <circle r="50" fill="#DDF7B8" stroke="#17804F" strokeWidth="10" />
        <circle r="32" fill="#BDEB8A" />
        <RadialRepeat count={6}>
          <ellipse cy="-19" rx="4.5" ry="9" fill="white" />
        </RadialRepeat>
      </Transform>
    </g>
  );
}

function BambooCane({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedBox y={-96} width={42} height={192} radius={10} fill={color} />
      <StrokedPath d="M-21-62H21M-21-128H21" color={COLORS.pine} width={10} />
      <ellipse cy="-188" rx="19" ry="8" fill="#E8F9B8" />
      <Gloss d="M-9-168V-146M-9-110V-82M-9-44V-20" width={6} />
    </Transform>
  );
}

export function Bamboo() {
  return (
    <g>
      <PlumpLeaf x={48} y={-108} rotation={40} color={COLORS.pine} scale={0.9} />
      <PlumpLeaf x={44} y={-56} rotation={72} scale={0.75} />
      <PlumpLeaf x={-40} y={-66} rotation={-52} scale={0.9} color={COLORS.pine} />
      <BambooCane x={20} rotation={8} scale={0.88} color={COLORS.green} />
      <BambooCane x={-20} rotation={-3} color="#8FD94A" />
    </g>
  );
}

export function Peas() {
  return (
    <Transform rotation={-36}>
      <StrokedPath d="M104-8Q126-16 120-38" color={COLORS.pine} width={10} />
      <path d="M-116-10C-60-66 70-66 112-8C70 60-70 60-116-10Z" fill="#17804F" />
      {[-66, 66, -23, 23].map((x) => (
        <ShadedOval key={x} x={x} y={-10} rx={25} fill={COLORS.lime}>
          <circle cx="-6" cy="-10" r="6" fill="white" opacity="0.7" />
        </ShadedOval>
      ))}
      <ShadedPath d="M-116-10Q0 34 112-8C80 72-76 72-116-10Z" fill={COLORS.green} />
    </Transform>
  );
}

function LettuceLeaf({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0 0C-36 0-56-30-54-56Q-72-76-54-94Q-62-124-34-128Q-24-154 0-142Q24-154 34-128Q62-124 54-94Q72-76 54-56C56-30 36 0 0 0Z"
        fill={color}
        lightOffset={[-6, -5]}
      />
      <Gloss d="M0-6V-112M0-34L-30-64M0-34L30-64M0-70L-22-96M0-70L22-96" width={6} />
    </Transform>
  );
}

export function Lettuce() {
  return (
    <g>
      <Symmetric>
        <LettuceLeaf y={-14} rotation={14} scale={1.12} color="#2FB262" />
      </Symmetric>
      <Symmetric>
        <LettuceLeaf x={4} y={-4} rotation={36} scale={0.92} color="#6FD457" />
      </Symmetric>
      <LettuceLeaf y={6} scale={0.9} color="#ABE866" />
    </g>
  );
}

export function Corn() {
  return (
    <Transform rotation={32}>
      <ShadedPath
        d="M0-220C50-220 54-60 30-20H-30C-54-60-50-220 0-220Z"
        fill={COLORS.amber}
        lightOffset={[-7, 0]}
        shadeOpacity={0.1}
      >
        <StrokedPath
          d="M-33-210V0M-11-212V0M11-212V0M33-210V0"
          color="#FFDB4D"
          width={19}
          strokeDasharray="3 20"
        />
      </ShadedPath>
      <StrokedPath d="M0-10V14" color={COLORS.pine} width={20} />
      <ShadedPath d="M-10 0C70 4 50-80 76-132C20-116-4-60-10 0Z" fill={COLORS.pine} />
      <ShadedPath d="M18-2C-70 14-50-80-76-138C-20-116 12-60 18-2Z" fill={COLORS.green} />
    </Transform>
  );
}

function CeleryStalk({ color, leafColor, ...transform }) {
  return (
    <Transform {...transform}>
      {[-48, 48, 0].map((rotation) => (
        <PlumpLeaf key={rotation} y={-144} rotation={rotation} scale={0.66} color={leafColor} />
      ))}
      <ShadedBox y={-76} width={36} height={156} radius={14} fill={color}>
        <Gloss d="M-7-62V62M5-62V62" width={3.5} />
      </ShadedBox>
    </Transform>
  );
}

export function Celery() {
  return (
    <Transform rotation={30}>
      <Symmetric>
        <CeleryStalk x={18} y={-4} rotation={9} color="#8FD455" leafColor={COLORS.pine} />
      </Symmetric>
      <CeleryStalk scale={1.08} color="#B8EB73" leafColor={COLORS.green} />
      <StrokedPath d="M-40-56Q0-46 40-56" color={COLORS.pink} width={12} />
    </Transform>
  );
}

function Floret({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <RadialRepeat count={7}>
        <circle cy="-24" r="25" fill={color} />
      </RadialRepeat>
      <PolkaDots
        points="-20,-14 0,-26 18,-10 -4,0"
        radius={4.5}
        color={COLORS.lime}
        opacity={0.7}
      />
    </Transform>
  );
}

export function Broccoli() {
  return (
    <Transform rotation={10}>
      <ShadedPath
        d="M-28-12Q-20-56-58-96L-30-108L-12-78V-130H14V-78L34-108L58-94Q20-56 28-12Q28 2 0 2T-28-12Z"
        fill={COLORS.lime}
      />
      <Floret x={-56} y={-116} scale={0.9} color={COLORS.pine} />
      <Floret x={56} y={-116} scale={0.9} color="#178C5A" />
      <Floret y={-146} scale={1.1} color="#2FB86E" />
    </Transform>
  );
}
