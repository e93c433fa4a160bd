// Hat coordinates: the origin is the center of the brim, where the head is about 160 units wide.
import { SmallBlossom } from '../../props/SmallBlossom.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Sparkle } from '../../shared/Sparkle.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { mirrorPath } from '../geometry.js';
import { INK, WHITE } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';
import { Pompom } from '../parts/Pompom.jsx';

function PartyHat() {
  return (
    <Transform x={4} y={1} rotation={6}>
      <ShadedPath
        d="M-52-4L-5-108Q0-115 5-108L52-4Q0 16-52-4Z"
        fill={COLORS.mint}
        lightOffset={[-11, 0]}
      >
        <StrokedPath d="M-60-18Q0-16 50-54M-50-54Q0-54 40-88" color={COLORS.lemon} width={14} />
      </ShadedPath>
      {[-48, -24, 0, 24, 48].map((x) => (
        <ShadedOval key={x} x={x} y={5 - (x * x) / 280} rx={14} ry={12} fill={COLORS.pink} />
      ))}
      <Pompom y={-116} scale={0.58} color={COLORS.pink} />
    </Transform>
  );
}

function FlowerCrown() {
  return (
    <g>
      <StrokedPath d="M-86 12Q0-24 86 12" color={COLORS.pine} width={10} />
      <Symmetric>
        <path
          d="M84 10Q112 4 116 30Q90 36 84 10ZM22-12Q12-40 34-48Q46-24 22-12ZM62-2Q62-30 86-32Q88-8 62-2Z"
          fill={COLORS.green}
        />
        <SmallBlossom x={80} y={8} scale={0.9} color={COLORS.lilac} rotation={20} />
        <SmallBlossom
          x={45}
          y={-4}
          scale={1.08}
          color={COLORS.gold}
          centerColor={WHITE}
          rotation={40}
        />
      </Symmetric>
      <SmallBlossom y={-9} scale={1.35} />
    </g>
  );
}

function PirateHat() {
  const rim = 'M-118-18C-84-22-78-104 0-104C78-104 84-22 118-18';
  return (
    <g>
      <ShadedPath d="M-84-14H84L92 20Q0-4-92 20Z" fill={COLORS.red} lightOffset={[-6, 0]} />
      <ShadedPath d={`${rim}Q112 10 84 4Q0-14-84 4Q-112 10-118-18Z`} fill="#3B2A72" />
      <StrokedPath d={rim} color={COLORS.gold} width={9} />
      <Symmetric>
        <StrokedPath d="M-34-28L30-68" color={COLORS.aqua} width={7} />
        <StrokedPath d="M25-57L34-63" color={WHITE} width={9} />
      </Symmetric>
      <path d={mirrorPath('M0-73C26-86 24-56 18-44C16-20 4-22 3-38Q2-41 0-41')} fill={WHITE} />
      <Symmetric>
        <Oval x={7} y={-60} rx={2.8} fill={INK} />
      </Symmetric>
      <StrokedPath d="M-5-53Q0-47 5-53" color={INK} width={2.5} />
    </g>
  );
}

function WinterHat() {
  return (
    <g>
      <ShadedPath
        d="M-86 0C-90-62-48-88 0-88C48-88 90-62 86 0Z"
        fill={COLORS.red}
        lightOffset={[-12, 0]}
      >
        <StrokedPath
          d="M-90-30L-68-48L-51-37L-34-56L-17-42L0-59L17-42L34-56L51-37L68-48L90-30"
          color={WHITE}
          width={7}
        />
      </ShadedPath>
      <ShadedPath
        d="M-88-12Q0-40 88-12C100-6 102 26 88 24Q0-4-88 24C-102 26-100-6-88-12Z"
        fill={COLORS.ice}
        lightOffset={[-5, -6]}
      >
        <Symmetric>
          <StrokedPath d="M11-18V1M33-16L34 3M55-13L57 6M76-8L79 11" color={COLORS.sky} width={5} />
        </Symmetric>
      </ShadedPath>
      <Pompom y={-102} scale={0.82} color={COLORS.ice} />
    </g>
  );
}

function WizardHat() {
  return (
    <g>
      <ShadedOval y={-7} rx={122} ry={24} fill={COLORS.indigo} />
      <ShadedPath
        d="M-68-14C-52-64-36-138 22-141C52-142 72-124 80-100Q56-114 42-104C42-74 58-44 68-14Q0 8-68-14Z"
        fill="#7458EA"
        lightOffset={[-11, 0]}
      >
        <StrokedPath d="M-74-27Q0 0 74-27" color={COLORS.gold} width={19} />
        <Sparkle x={-8} y={-62} scale={1.7} color={COLORS.lemon} />
        <Sparkle x={12} y={-108} color={COLORS.lemon} />
        <Sparkle x={30} y={-48} scale={0.8} />
      </ShadedPath>
      <ShadedOval x={81} y={-95} rx={11} fill={COLORS.gold} />
    </g>
  );
}

function RoyalCrown() {
  return (
    <g>
      <path d="M-58-20C-66-82 66-82 58-20Z" fill={COLORS.crimson} />
      <ShadedPath
        d="M-64 0L-82-68L-38-40L0-90L38-40L82-68L64 0Q0 18-64 0Z"
        fill={COLORS.gold}
        lightOffset={[-7, 0]}
      >
        <StrokedPath d="M-74-8Q0 12 74-8" color={COLORS.amber} width={17} />
      </ShadedPath>
      <Symmetric>
        <ShadedOval x={81} y={-70} rx={11} fill={COLORS.lemon} />
        <ShadedOval x={44} y={-23} rx={8} fill={COLORS.mint} />
      </Symmetric>
      <ShadedOval y={-92} rx={13} fill={COLORS.lemon} />
      <ShadedPath d="M0-56L16-35L0-14L-16-35Z" fill={COLORS.red} lightOffset={[-6, -2]} />
      <Gloss d="M-68-48L-61-24" width={5} />
    </g>
  );
}

export const HATS = {
  'party-hat': <PartyHat />,
  'flower-crown': <FlowerCrown />,
  'pirate-hat': <PirateHat />,
  'winter-hat': <WinterHat />,
  'wizard-hat': <WizardHat />,
  'royal-crown': <RoyalCrown />,
};
