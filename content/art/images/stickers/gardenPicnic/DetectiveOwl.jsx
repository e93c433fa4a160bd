import { Character } from '../../../characters/Character.jsx';
import { BerryBasket } from '../../../props/BerryBasket.jsx';
import { Blueberry } from '../../../props/Blueberry.jsx';
import { GrassMound } from '../../../props/GrassMound.jsx';
import { Strawberry } from '../../../props/Strawberry.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const SEARCHING_POSE = {
  rightHand: { x: 138, y: -128, bend: 16, layer: 'front' },
  leftHand: { x: -84, y: -84, bend: -32 },
};

function DeerstalkerHat(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-92-6C-92-122 92-122 92-6Z" fill={COLORS.mint}>
        <Gloss
          d="M-90-36H90M-80-66H80M-54 0L-40-100M0 0V-100M54 0L40-100"
          width={9}
          opacity={0.4}
        />
      </ShadedPath>
      <ShadedPath
        d="M-128 14Q-120-22 0-22T128 14Q0-2-128 14Z"
        fill="#009985"
        lightOffset={[0, -5]}
      />
      <Symmetric>
        <ellipse cx="18" cy="-98" rx="19" ry="10" fill={COLORS.red} />
      </Symmetric>
    </Transform>
  );
}

function Magnifier(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 30V-50" color={COLORS.red} width={22} />
      <circle cy="-108" r="64" fill="#D3F5FF" stroke={COLORS.gold} strokeWidth="16" />
      <Strawberry y={-66} scale={0.8} />
      <Gloss d="M-46-116Q-42-144-20-152" opacity={1} />
    </Transform>
  );
}

export function DetectiveOwl() {
  return (
    <g>
      <BackdropDisk x={10} y={-184} scale={2.05} colors={[COLORS.gold, '#FF8FB6']} />
      <GrassMound x={10} y={-6} scale={2.1} />
      <Character
        species="owl"
        pose={SEARCHING_POSE}
        gaze={[0.9, 0]}
        neck="bow-tie"
        heldRight={<Magnifier rotation={22} />}
      />
      <DeerstalkerHat y={-342} rotation={-5} />
      <BerryBasket x={-146} y={14} scale={0.58} rotation={-6} />
      <Blueberry x={116} y={16} scale={0.6} />
      <Blueberry x={164} y={8} scale={0.5} />
      <Twinkles points="-184,-340 176,-372 228,-80" scale={2} />
    </g>
  );
}
