import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { mirrorPath } from '../../../characters/geometry.js';
import { CREAM } from '../../../characters/palette.js';
import { SPECIES } from '../../../characters/species/index.js';
import { Seashell } from '../../../props/Seashell.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const { lion } = SPECIES;

const DRESSED_LION = {
  base: 'lion',
  colors: { ...lion.colors, arm: PALETTE.sleeve },
  torsoMarkings: (
    <g>
      <path d="M-130-200H130V-76Q0-40-130-76Z" fill={PALETTE.sweater} />
      <StrokedPath d="M-130-120Q0-84 130-120" color={CREAM} width={16} />
    </g>
  ),
};

/** A longer jaw and a raised face make room for a much larger mouth. */
const ROARING_LION = {
  ...DRESSED_LION,
  headPath: mirrorPath('M0-94C62-94 104-58 111 6C117 74 72 122 0 122'),
  headMarkings: <ellipse cy={58} rx={76} ry={62} fill={CREAM} />,
  // The nose is the only part drawn over the mouth, so it carries the canine teeth.
  nose: (
    <g>
      <Transform y={-24}>{lion.nose}</Transform>
      <Symmetric>
        <path d="M26 40H47C47 59 28 59 26 40Z" fill="#FFFFFF" />
      </Symmetric>
    </g>
  ),
  face: {
    ...lion.face,
    eyeY: -22,
    cheekX: 84,
    cheekY: 10,
    mouthY: 30,
    mouthScale: [1.7, 1.9],
    hasMuzzle: false,
  },
};

export function Sunny(props) {
  return <Character species={DRESSED_LION} {...props} />;
}

export function RoaringSunny({ eyes = 'arched', brows = 'raised', ...props }) {
  return (
    <Character species={ROARING_LION} expression={{ base: 'open-wide', eyes, brows }} {...props} />
  );
}

export function GrinningSunny(props) {
  return (
    <Character
      species={{ ...DRESSED_LION, face: { ...lion.face, mouthScale: [1.3, 1.2] } }}
      expression="grin"
      {...props}
    />
  );
}

const COAT_MARKINGS = (
  <g>
    <path d="M-34-176L0-108L34-176Z" fill={PALETTE.roof} />
    <StrokedPath
      d="M-42-160L-34-128L0-106L34-128L42-160M0-106V-30M26-84H56V-66Q41-54 26-66Z"
      color={PALETTE.steel}
    />
    <PolkaDots points="-12,-88 -12,-62" radius={5} color={PALETTE.roof} />
  </g>
);

function DentistCap() {
  return (
    <g>
      <ShadedPath d="M-70 10Q-80-62 0-62Q80-62 70 10Q0-10-70 10Z" fill={PALETTE.roof} />
      <Tooth y={-10} scale={0.25} />
    </g>
  );
}

function DrapedTowel() {
  return (
    <g>
      <StrokedPath
        d="M-150 90L-92 104M62 8L122-22"
        color={PALETTE.towels[0]}
        width={28}
        strokeDasharray="6 7"
        strokeLinecap="butt"
      />
      <ShadedPath
        d="M-152 88Q-120 10-92-40Q-60-80 10-74Q84-76 122-24L60 8Q30-40-20-24Q-70 0-90 102Z"
        fill={PALETTE.towels[0]}
      >
        <StrokedPath
          d="M-160 66L-70 88M-150 48L-70 68M40-2L120-42M30-16L110-58"
          color="#FFFFFF"
          width={8}
        />
        <StrokedPath d="M-100 20Q-80-40-20-52" color={PALETTE.pink} width={6} />
      </ShadedPath>
    </g>
  );
}

export function Timber({ hasTowel, ...props }) {
  return (
    <Character
      species={dressSpecies('beaver', { color: PALETTE.coat, markings: COAT_MARKINGS })}
      hat={
        <>
          <DentistCap />
          {hasTowel && <DrapedTowel />}
        </>
      }
      {...props}
    />
  );
}

export function Dottie(props) {
  return <Character species="duck" neck="bow-tie" hasShadow={false} {...props} />;
}

/** The detail to find on every page; 100 units wide. */
export function Clam({ expression = 'happy', ...transform }) {
  return (
    <Transform {...transform}>
      <Seashell y={-4} scale={0.5} color="#C9A2FF" />
      <ShadedOval y={-32} rx={32} ry={25} fill="#FFE3EC" />
      <PropFace y={-38} scale={0.62} expression={expression} />
      <ShadedPath d="M-50-24Q0-12 50-24C44 10-44 10-50-24Z" fill="#A872F0" lightOffset={[-4, -5]} />
    </Transform>
  );
}
