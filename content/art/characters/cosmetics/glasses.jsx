// Glasses coordinates: the origin is between the eyes, which are at x = -52 and 52.
import { Gloss } from '../../shared/Gloss.jsx';
import { COLORS } from '../../shared/propColors.js';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { createEllipsePath, mirrorPath } from '../geometry.js';
import { INK } from '../palette.js';

const STAR_LENS = 'M0-50L17-24L47-16L28 9L29 41L0 30L-29 41L-28 9L-47-16L-17-24Z';
const HEART_LENS = mirrorPath('M0-27C16-48 44-36 42-8C41 14 18 32 0 42');
const SUN_LENS = 'M-26-29H28Q42-29 41-14C39 18 26 32 0 32C-26 32-38 14-38-16Q-38-29-26-29Z';
const MASK_OUTLINE = mirrorPath('M0-26C30-44 70-46 116-40C114 14 90 40 56 38C28 38 18 14 0 14');

/** `lensPath` is the right lens around its own center. */
function Spectacles({ lensPath, color, lensColor, lensOpacity = 0.12, trimColor }) {
  return (
    <Symmetric>
      <StrokedPath d="M0-11Q8-11 14-7M91-10L108-15" color={color} width={7} />
      <path
        d={lensPath}
        transform="translate(52 0)"
        fill={lensColor}
        fillOpacity={lensOpacity}
        stroke={color}
        strokeWidth={trimColor ? 11 : 8}
      />
      {trimColor && (
        <StrokedPath d={lensPath} transform="translate(52 0)" color={trimColor} width={5.5} />
      )}
    </Symmetric>
  );
}

function Sunglasses() {
  return (
    <g>
      <Spectacles lensPath={SUN_LENS} color={COLORS.mint} lensColor={INK} lensOpacity={0.88} />
      <Gloss d="M-74 4L-56-16M-60 12L-50 1M30 4L48-16M44 12L54 1" width={6} opacity={0.5} />
    </g>
  );
}

function HeroMask() {
  const eyeHoles = createEllipsePath(-52, 0, 29, 28) + createEllipsePath(52, 0, 29, 28);
  return (
    <g>
      <path
        d="M104-16Q124-40 138-26Q130-8 104-10Q134-8 134 14Q112 16 104-16Z"
        fill={COLORS.crimson}
      />
      <path
        d={MASK_OUTLINE + eyeHoles}
        fill={COLORS.red}
        fillRule="evenodd"
        stroke={COLORS.crimson}
        strokeWidth="4"
      />
      <path
        d="M4-23L-8-4H-1L-4 9L9-10H2Z"
        fill={COLORS.lemon}
        stroke={COLORS.lemon}
        strokeWidth="2"
      />
      <Gloss d="M-105-31L-86-33" width={5} />
    </g>
  );
}

export const GLASSES = {
  'round-glasses': (
    <Spectacles lensPath={createEllipsePath(0, 0, 37)} color="#2F7FE0" lensColor={COLORS.ice} />
  ),
  'star-glasses': (
    <Spectacles
      lensPath={STAR_LENS}
      color={COLORS.indigo}
      trimColor={COLORS.gold}
      lensColor={COLORS.lemon}
    />
  ),
  sunglasses: <Sunglasses />,
  'heart-glasses': <Spectacles lensPath={HEART_LENS} color="#FF4785" lensColor={COLORS.pink} />,
  'hero-mask': <HeroMask />,
};
