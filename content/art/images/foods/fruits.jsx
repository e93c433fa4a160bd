import { Blueberry } from '../../props/Blueberry.jsx';
import { PlumpLeaf } from '../../props/PlumpLeaf.jsx';
import { Strawberry } from '../../props/Strawberry.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

function Stalk(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 8Q0-16-10-30" color={COLORS.bark} width={11} />
      <PlumpLeaf y={-8} rotation={62} scale={0.72} />
    </Transform>
  );
}

export function Apple() {
  return (
    <g>
      <Stalk y={-150} />
      <ShadedPath
        d="M0-142C44-172 92-144 88-86C84-30 48 12 0-6C-48 12-84-30-88-86C-92-144-44-172 0-142Z"
        fill={COLORS.red}
        lightOffset={[-14, -10]}
      />
      <Gloss d="M-66-92Q-66-124-42-130" width={12} />
    </g>
  );
}

export function Pear() {
  return (
    <Transform rotation={8}>
      <Stalk y={-178} />
      <ShadedPath
        d="M0-178C40-178 34-132 54-108C96-58 66 0 0 0C-66 0-96-58-54-108C-34-132-40-178 0-178Z"
        fill="#B8DE45"
        lightOffset={[-14, -10]}
      />
      <Gloss d="M-52-60Q-52-80-38-96" width={11} />
      <PolkaDots points="28,-50 42,-64 42,-42" radius={3.5} color="#7FAE2B" />
    </Transform>
  );
}

export function Watermelon() {
  return (
    <Transform rotation={-22}>
      <ShadedPath
        d="M-104 0H104Q110 0 110 8C104 146-104 146-110 8Q-110 0-104 0Z"
        fill={COLORS.pine}
        lightOffset={[-4, -6]}
      >
        <circle r="96" fill="#DDF7A8" />
        <circle r="85" fill="#FF5C72" />
      </ShadedPath>
      {[-62, -31, 0, 31, 62].map((rotation) => (
        <path
          key={rotation}
          d="M0 44C14 66-14 66 0 44Z"
          transform={`rotate(${rotation})`}
          fill={COLORS.ink}
          stroke={COLORS.ink}
          strokeWidth="3"
        />
      ))}
    </Transform>
  );
}

export function Blueberries() {
  return (
    <g>
      <PlumpLeaf x={12} y={-58} rotation={52} scale={0.68} />
      <Blueberry x={-2} y={-42} color="#7388FA" />
      <Blueberry x={-30} />
      <Blueberry x={28} y={2} color="#5064E0" />
    </g>
  );
}

export function Strawberries() {
  return (
    <g>
      <Strawberry x={26} y={-14} rotation={22} scale={0.85} />
      <Strawberry x={-8} y={10} rotation={-14} />
    </g>
  );
}

export function Pumpkin() {
  return (
    <g>
      <StrokedPath d="M0-134Q-2-160 14-170" color={COLORS.pine} width={19} />
      <PlumpLeaf x={-4} y={-140} rotation={-66} scale={0.72} />
      <ShadedOval x={-48} y={-72} rx={52} ry={66} fill="#F5772B" />
      <ShadedOval x={48} y={-72} rx={52} ry={66} fill="#F5772B" />
      <ShadedOval y={-70} rx={48} ry={72} fill="#FF9A3D" />
      <Gloss d="M-28-84Q-26-108-12-120M-82-82Q-80-104-66-114" width={8} opacity={0.45} />
    </g>
  );
}
