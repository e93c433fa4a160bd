import { Character } from '../../../characters/Character.jsx';
import { SPECIES } from '../../../characters/species/index.js';
import { GoldStar } from '../../../props/GoldStar.jsx';
import { darkenColor, lightenColor } from '../../../shared/mixColors.js';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

function CowboyHat({ color = '#8F4F2E', bandColor = COLORS.aqua, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-76 0L-62-88Q-50-116-20-100Q0-90 20-100Q50-116 62-88L76 0Z" fill={color}>
        <StrokedPath d="M-80-30Q0-14 80-30" color={bandColor} width={18} />
      </ShadedPath>
      <ShadedPath
        d="M-158-54Q-120-14 0-14Q120-14 158-54C176 0 100 22 0 22C-100 22-176 0-158-54Z"
        fill={lightenColor(color, 0.14)}
        lightOffset={[0, -8]}
      />
    </Transform>
  );
}

function Vest({ color }) {
  return (
    <>
      <Symmetric>
        <path d="M24-190Q14-110 34-62L120-50V-190Z" fill={color} />
      </Symmetric>
      <path d="M-120-58H120V0H-120Z" fill="#3F6FD1" />
      <StrokedPath d="M-120-58H120" color={COLORS.bark} width={12} />
      <ellipse cy={-58} rx={16} ry={11} fill={COLORS.gold} />
      <GoldStar x={48} y={-100} scale={0.19} />
    </>
  );
}

function getRancherSpecies(base, vestColor) {
  return {
    base,
    colors: { ...SPECIES[base].colors, leg: '#3F6FD1' },
    torsoMarkings: <Vest color={vestColor} />,
  };
}

export function Biscuit(props) {
  return (
    <Character
      species={getRancherSpecies('dog', COLORS.crimson)}
      hat={<CowboyHat rotation={-4} />}
      neck="bandana"
      {...props}
    />
  );
}

export function Hazel(props) {
  return (
    <Character
      species={getRancherSpecies('hedgehog', COLORS.mint)}
      hat={<CowboyHat y={-14} rotation={6} color="#9B4DE0" bandColor={COLORS.gold} />}
      {...props}
    />
  );
}

/** Gives the food in `children` a bandit's mask at `faceY` and a hat at `hatY`. */
export function Bandit({ faceY, hatY, faceScale = 1, children, ...transform }) {
  return (
    <Transform {...transform}>
      {children}
      <Transform y={faceY} scale={faceScale}>
        <StrokedPath d="M-26 0H26" color={COLORS.plum} width={42} />
        <PolkaDots points="-20,0 20,0" radius={14} />
        <PolkaDots points="-25,0 15,0" radius={7.5} color={COLORS.ink} />
        <ellipse cy={38} rx={9} ry={12} fill={COLORS.ink} />
      </Transform>
      <CowboyHat
        y={hatY}
        scale={0.4 * faceScale}
        rotation={8}
        color={COLORS.plum}
        bandColor={COLORS.red}
      />
    </Transform>
  );
}

export function BeanBandit({ color, ...transform }) {
  return (
    <Bandit faceY={-104} hatY={-146} faceScale={0.9} {...transform}>
      <StrokedPath
        d="M-14-30L-20-4H-32M16-30L22-4H34M-36-70L-62-94M38-70L64-94"
        color={darkenColor(color)}
        width={10}
      />
      <ShadedPath
        d="M0-156C60-156 56-20 0-20C-50-20-50-56-38-80C-48-110-44-156 0-156Z"
        fill={color}
      />
    </Bandit>
  );
}

/** Held at the origin; the loop twirls above and to the right. */
export function Lasso() {
  const ropePath =
    'M-50 110Q-50 50 0 0Q20-90-10-160C-110-190-50-250 90-250C260-250 270-190 150-166Q60-150-10-160';
  return (
    <>
      <StrokedPath d={ropePath} color={COLORS.brown} width={14} />
      <StrokedPath d={ropePath} color={COLORS.sand} width={8} strokeDasharray="8 12" />
      <MotionLines d="M-92-180Q-116-220-60-252M250-186Q280-216 244-248" width={6} />
    </>
  );
}
