import { Character } from '../../../characters/Character.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

function RailwayCap({ color }) {
  return (
    <>
      <ShadedPath d="M-74 6L-88-44Q0-84 88-44L74 6Z" fill={color}>
        <StrokedPath d="M-90-6H90" color={COLORS.gold} width={11} />
      </ShadedPath>
      <path d="M-80 2H80Q70 30 0 30Q-70 30-80 2Z" fill={darkenColor(color, 0.35)} />
      <Tooth y={-18} scale={0.2} />
    </>
  );
}

export function Timber(props) {
  return (
    <Character species="beaver" hat={<RailwayCap color="#3D8BF0" />} neck="bandana" {...props} />
  );
}

export function Dottie(props) {
  return (
    <Character
      species="duck"
      hat={<RailwayCap color={COLORS.indigo} />}
      neck="bow-tie"
      {...props}
    />
  );
}

export function Ticket(transform) {
  return (
    <Transform {...transform}>
      <path
        d="M-44-26H44V-9A9 9 0 0 0 44 9V26H-44V9A9 9 0 0 0-44-9Z"
        fill={COLORS.purple}
        stroke="white"
        strokeWidth={5}
      />
      <Tooth x={-8} y={16} scale={0.19} />
      <StrokedPath d="M20-18V20" color="white" width={3} strokeDasharray="3 7" />
    </Transform>
  );
}

/** Gives the food in `children` a face at `faceY` and an arm that holds out a ticket. */
export function Passenger({ armColor, faceY, expression, children, ...transform }) {
  return (
    <Transform {...transform}>
      <Ticket x={-122} y={-152} rotation={-16} scale={0.8} />
      <StrokedPath d="M-76-56Q-122-70-118-128" color={armColor} width={13} />
      <circle cx={-118} cy={-130} r={11} fill={armColor} />
      {children}
      <PropFace y={faceY} scale={1.35} expression={expression} />
    </Transform>
  );
}
