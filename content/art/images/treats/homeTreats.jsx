import { GoldStar } from '../../props/GoldStar.jsx';
import { OpenStorybook } from '../../props/OpenStorybook.jsx';
import { RewardGiftBox, RewardGiftLid } from '../../props/RewardGift.jsx';
import { SleepyMoon } from '../../props/SleepyMoon.jsx';
import { Bunting } from '../../scenery/Bunting.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';

const POPCORN_POSITIONS = [
  [-22, -170],
  [22, -174],
  [-52, -142],
  [54, -144],
  [-16, -140],
  [20, -138],
];

export function BedtimeStory() {
  return (
    <g>
      <SleepyMoon x={-6} y={-168} scale={0.5} expression="asleep" />
      <OpenStorybook />
      <Twinkles points="62,-184 -78,-176" />
    </g>
  );
}

function PopcornKernel(transform) {
  return (
    <Transform {...transform}>
      <path
        d="M-14-12C-14-32 16-32 16-12C34-8 30 18 14 16C8 32-14 30-15 15C-34 14-32-12-14-12Z"
        fill="#FFF3C9"
        stroke="#F5C057"
        strokeWidth="4"
      />
      <StrokedPath d="M-7 0Q0 8 8 0" color={COLORS.amber} />
    </Transform>
  );
}

function Clapperboard(transform) {
  return (
    <Transform {...transform}>
      <ShadedBox width={104} height={72} radius={10} fill={COLORS.indigo} />
      <path d="M-10-16L18 0L-10 16Z" fill="white" stroke="white" strokeWidth="6" />
      <ShadedBox x={-3} y={-56} width={106} height={24} rotation={-12} fill={COLORS.plum}>
        <Gloss d="M-40 16L-26-16M-8 16L6-16M24 16L38-16" width={13} opacity={1} />
      </ShadedBox>
    </Transform>
  );
}

export function MovieNight() {
  return (
    <g>
      {POPCORN_POSITIONS.map(([x, y]) => (
        <PopcornKernel key={x} x={x} y={y} rotation={x * 3} />
      ))}
      <ShadedPath d="M-72-128H72L54-10Q52 0 42 0H-42Q-52 0-54-10Z" fill={COLORS.red}>
        <StrokedPath d="M-42-130L-30 0M0-130V0M42-130L30 0" color={COLORS.cream} width={17} />
      </ShadedPath>
      <Clapperboard x={70} y={-30} rotation={8} />
    </g>
  );
}

export function ToyRobot() {
  return (
    <Transform rotation={-5}>
      <StrokedPath
        d="M0-176V-200M-22-40V-14M22-40V-14M-44-76Q-76-72-78-48M44-76Q80-78 84-110"
        color="#9C9BD6"
        width={14}
      />
      <PolkaDots points="0,-204 -78,-44 85,-116" radius={15} color={COLORS.red} />
      <Symmetric>
        <ShadedBox x={28} y={-8} width={46} height={22} radius={10} fill={COLORS.red} />
      </Symmetric>
      <ShadedBox y={-64} width={96} height={68} radius={16} fill={COLORS.purple} />
      <GoldStar y={-62} scale={0.23} />
      <ShadedBox y={-138} width={140} height={30} radius={10} fill={COLORS.gold} />
      <ShadedBox y={-138} width={116} height={86} radius={24} fill={COLORS.blue} />
      <rect x="-45" y="-168" width="88" height="56" rx="16" fill={COLORS.ice} />
      <PropFace expression="grin" y={-145} />
    </Transform>
  );
}

export function BlanketFort() {
  return (
    <g>
      <Symmetric>
        <StrokedPath d="M72-168V0M72-62H116V0" color={COLORS.brown} width={12} />
        <circle cx="72" cy="-170" r="11" fill={COLORS.tan} />
      </Symmetric>
      <ShadedPath
        d="M-72-158Q0-128 72-158Q82-160 84-148Q86-70 104-12Q106 2 92 2H-92Q-106 2-104-12Q-86-70-84-148Q-82-160-72-158Z"
        fill={COLORS.purple}
      >
        <Gloss
          d="M-90-122Q0-96 90-122M-100-80Q0-60 100-80M-110-34Q0-20 110-34M-56-160L-72 0M56-160L72 0M-18-150V0M18-150V0"
          width={11}
          opacity={0.25}
        />
      </ShadedPath>
      <GradientPath d="M0-106Q18-44 58 2H-58Q-18-44 0-106Z" colors={[COLORS.amber, COLORS.lemon]} />
      <Symmetric>
        <path d="M0-108Q18-44 58 2L68-44Q26-62 0-108Z" fill={COLORS.pink} />
      </Symmetric>
      <ShadedPath
        d="M-42-34Q0-42 42-34Q34-12 44 8Q0 14-44 8Q-34-12-42-34Z"
        fill={COLORS.aqua}
        lightOffset={[-4, -6]}
      >
        <PolkaDots points="-20,-22 0,-10 20,-22" radius={5} />
      </ShadedPath>
      <Bunting
        start={[-76, -154]}
        end={[76, -154]}
        sag={18}
        count={4}
        scale={0.6}
        colors={[COLORS.gold, COLORS.aqua]}
      />
      <GoldStar y={-176} scale={0.24} />
    </g>
  );
}

export function SurpriseGift() {
  return (
    <g>
      <RewardGiftBox rarity="common" />
      <RewardGiftLid rarity="common" />
      <circle cy="-48" r="38" fill="white" />
      <StrokedPath
        d="M-13-60C-12-78 16-76 14-60C13-51 0-52 0-42M0-26V-25"
        color={COLORS.purple}
        width={10}
      />
      <Twinkles points="-90,-160 92,-60 90,-164" />
    </g>
  );
}
