import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const PURPLE_SUIT = dressSpecies('frog', {
  color: '#8F3FD9',
  sleeveColor: '#A355F0',
  trouserColor: '#6B2AB8',
  markings: (
    <>
      <path d="M-26-176H26L0-96Z" fill="#FF4F9A" />
      <Symmetric>
        <path d="M14-168L66-160L50-120L12-134Z" fill="white" />
      </Symmetric>
    </>
  ),
});
const TRACKSUIT = dressSpecies('beaver', {
  color: '#1F9CF0',
  trouserColor: '#1F6FD1',
  markings: (
    <>
      <StrokedPath d="M-100-132L0-104L100-132" color={COLORS.gold} width={18} />
      <StrokedPath d="M0-170V-50" color="white" width={5} />
    </>
  ),
});

function BucketHat() {
  return (
    <Transform rotation={-6}>
      <ShadedPath d="M-112 22L-80-14L-66-66Q0-84 66-66L80-14L112 22Q0 0-112 22Z" fill="#FF4F9A">
        <StrokedPath d="M-84-18Q0-34 84-18" color="white" width={12} />
      </ShadedPath>
    </Transform>
  );
}

export function FunkyPip(character) {
  return <Character species={PURPLE_SUIT} glasses="star-glasses" {...character} />;
}

export function FunkyTimber(character) {
  return <Character species={TRACKSUIT} hat={<BucketHat />} {...character} />;
}

export function SleepingCracker({ expression = 'asleep', ...transform }) {
  return (
    <Transform {...transform}>
      <rect
        x={-54}
        y={-54}
        width={108}
        height={108}
        rx={8}
        fill="#E8A043"
        stroke="#E8A043"
        strokeWidth={20}
        strokeDasharray="0.1 20.8"
      />
      <ShadedBox width={108} height={108} radius={12} fill="#FFCF73">
        <PolkaDots points="-32,-34 0,-34 32,-34 -32,36 0,36 32,36" radius={4} color="#C9803A" />
      </ShadedBox>
      <PropFace expression={expression} y={-4} scale={1.15} />
    </Transform>
  );
}
