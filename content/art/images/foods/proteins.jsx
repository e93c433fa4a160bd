import { Droplet } from '../../props/Droplet.jsx';
import { Strawberry } from '../../props/Strawberry.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

export function Cheese() {
  return (
    <g>
      <path d="M-96-78L30-150Q84-138 98-96Z" fill="#FFE36E" stroke="#FFE36E" strokeWidth="6" />
      <ShadedPath
        d="M-100-78L102-98V-16Q102-6 92-5L-88 12Q-100 12-100 2Z"
        fill={COLORS.gold}
        shadeOpacity={0.08}
      >
        <PolkaDots points="-52,-36 50,-52 10,4" radius={18} color="#E89400" />
        <PolkaDots points="-4,-56 78,-22 -100,-16" radius={10} color="#E89400" />
      </ShadedPath>
      <ellipse cx="26" cy="-118" rx="18" ry="8" fill="#F5B81F" />
    </g>
  );
}

export function Yogurt() {
  return (
    <g>
      <StrokedPath d="M26-130L66-196" color={COLORS.purple} width={17} />
      <ShadedPath
        d="M-64-120Q-62-150-30-152Q-10-156-6-176Q24-168 28-150Q62-148 64-120Z"
        fill="#FFDCE8"
        lightOffset={[-7, -4]}
      />
      <ShadedPath d="M-72-116H72L58-14Q56 0 42 0H-42Q-56 0-58-14Z" fill="#62C2FF">
        <circle cy="-56" r="40" fill="white" />
      </ShadedPath>
      <ShadedBox y={-116} width={164} height={20} radius={10} fill={COLORS.pink} />
      <Strawberry y={-26} scale={0.56} />
    </g>
  );
}

export function Milk() {
  return (
    <g>
      <path d="M-44-204H44V-180H-44Z" fill="#2589CC" stroke="#2589CC" strokeWidth="6" />
      <path d="M20-136L46-182L74-136V-10Q74 0 64 0H20Z" fill="#2589CC" />
      <path d="M-46-182H46L26-134H-74Z" fill="#62C2FF" />
      <ShadedPath d="M-74-136H28V0H-64Q-74 0-74-10Z" fill={COLORS.blue} shadeOpacity={0}>
        <path d="M-68-32Q-46-46-24-32T22-32V-6H-68Z" fill="white" />
      </ShadedPath>
      <Droplet x={-23} y={-52} scale={1.8} color="white" />
      <path d="M44-92H116L108 2H52Z" fill={COLORS.ice} stroke={COLORS.sky} strokeWidth="8" />
      <path d="M50-70H110L104-2H56Z" fill="white" />
    </g>
  );
}

function Walnut({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M0-66C70-50 70 56 0 62C-70 56-70-50 0-66Z" fill={color} />
      <StrokedPath d="M0-62V58" color={COLORS.bark} width={6} />
      <Symmetric>
        <StrokedPath
          d="M16-42Q32-32 20-18Q12-6 24 4Q32 16 18 26V42M38-18Q46-4 40 6M38 22L33 32"
          color={COLORS.brown}
          width={5.5}
        />
      </Symmetric>
    </Transform>
  );
}

export function Walnuts() {
  return (
    <g>
      <Walnut x={40} y={-26} rotation={28} color="#D4944F" />
      <Walnut x={-30} y={20} rotation={-20} color="#EDB673" />
    </g>
  );
}

export function PlatedFish() {
  return (
    <Transform rotation={-22}>
      <ShadedOval rx={118} ry={78} fill={COLORS.sand}>
        <ellipse rx="100" ry="60" fill={COLORS.cream} />
      </ShadedOval>
      <path
        d="M-44 0L-92-34Q-80 0-92 34ZM-6-34L6-54L40-36Z"
        fill="#3584DB"
        stroke="#3584DB"
        strokeWidth="8"
      />
      <ShadedPath
        d="M-60 0C-20-54 64-56 100 0C64 56-20 54-60 0Z"
        fill="#5CB3F5"
        lightOffset={[0, -12]}
      >
        <Gloss d="M50-30Q36 0 50 30M20-20Q8-10 20 0Q8 10 20 20M-8-10Q-20 0-8 10" width={5} />
      </ShadedPath>
      <circle cx="70" cy="-7" r="6" fill={COLORS.ink} />
    </Transform>
  );
}
