// The origin is the chin. The app draws neckwear over the head, so each top edge follows the jaw.
import { SmallBlossom } from '../../props/SmallBlossom.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Sparkle } from '../../shared/Sparkle.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { createLobedPath, mirrorPath } from '../geometry.js';
import { WHITE } from '../palette.js';
import { Crease } from '../parts/Crease.jsx';
import { Oval } from '../parts/Oval.jsx';

const GARLAND_POINTS = [
  [-58, 6],
  [58, 6],
  [-39, 26],
  [39, 26],
  [-14, 37],
  [14, 37],
];

function CozyScarf() {
  return (
    <g>
      <Transform x={-30} y={12} rotation={7}>
        <StrokedPath d="M-13 60V74M0 60V75M13 60V74" color={COLORS.lemon} width={8} />
        <ShadedPath
          d="M-16 0H16L20 58Q20 66 12 66H-12Q-20 66-20 58Z"
          fill="#00AD98"
          lightOffset={[-5, 0]}
        >
          <StrokedPath d="M-24 34H24M-24 50H24" color={COLORS.lemon} width={7} />
        </ShadedPath>
      </Transform>
      <ShadedPath
        d={mirrorPath('M0-2Q36-2 62-12C76-14 80 10 68 17Q40 31 0 31')}
        fill={COLORS.mint}
        lightOffset={[-4, -7]}
      >
        <Symmetric>
          <StrokedPath d="M16-6Q21 14 17 34M47-12Q56 6 51 28" color={COLORS.lemon} width={8} />
        </Symmetric>
      </ShadedPath>
    </g>
  );
}

function BowTie() {
  return (
    <Transform y={19}>
      <Symmetric>
        <ShadedPath
          d="M0-5Q26-24 44-23C58-20 58 24 44 27Q26 28 0 7Z"
          fill={COLORS.red}
          lightOffset={[0, -6]}
        >
          <StrokedPath d="M41-11h.1M25 1h.1M43 13h.1" color={WHITE} width={9} />
        </ShadedPath>
      </Symmetric>
      <ShadedOval y={1} rx={13} ry={15} fill={COLORS.crimson} />
    </Transform>
  );
}

function Bandana() {
  return (
    <g>
      <path d="M60 0Q76-20 96-10Q88 6 66 4Q90 6 92 28Q68 26 60 0Z" fill="#1F6FD0" />
      <ShadedPath
        d={mirrorPath('M0-2Q36-2 60-11Q72-10 68 4C56 32 28 56 6 68Q3 70 0 70')}
        fill="#2F92F0"
        lightOffset={[-6, -5]}
      >
        <Crease d="M-62 3Q0 26 62 3" />
        <Sparkle y={40} scale={1.2} />
        <Symmetric>
          <StrokedPath d="M24 32h.1M42 21h.1" color={WHITE} width={8} />
        </Symmetric>
      </ShadedPath>
    </g>
  );
}

function FlowerGarland() {
  return (
    <g>
      <Symmetric>
        <path
          d="M54 16Q80 12 82 34Q58 40 54 16ZM26 38Q48 42 42 62Q20 58 26 38Z"
          fill={COLORS.pine}
        />
      </Symmetric>
      {GARLAND_POINTS.map(([x, y], index) => (
        <SmallBlossom
          key={x}
          x={x}
          y={y}
          scale={0.82}
          rotation={x}
          color={[COLORS.pink, COLORS.purple, COLORS.amber][index % 3]}
          centerColor={WHITE}
        />
      ))}
    </g>
  );
}

function GoldMedal() {
  return (
    <g>
      <Symmetric>
        <path d="M26-3Q42-4 54-9L10 42L-8 34Z" fill={COLORS.red} />
        <path d="M37-4L44-6L4 39L-1 36Z" fill={WHITE} />
      </Symmetric>
      <ShadedOval y={52} rx={27} fill={COLORS.gold}>
        <Oval rx={19} fill={COLORS.amber} />
        <path
          d={createLobedPath({ radiusX: 7, lobeCount: 5, lobeHeight: 10, roundness: 0.05 })}
          fill={COLORS.lemon}
        />
      </ShadedOval>
      <Sparkle x={-20} y={36} scale={0.8} />
    </g>
  );
}

export const NECKWEAR = {
  'cozy-scarf': <CozyScarf />,
  'bow-tie': <BowTie />,
  bandana: <Bandana />,
  'flower-garland': <FlowerGarland />,
  'gold-medal': <GoldMedal />,
};
