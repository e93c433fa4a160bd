import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS, RAINBOW_COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { buildBandPath, sampleRibbon, splitStripes } from './ribbon.js';

/** Maps a drawing of a scarf 100 units wide onto `section`. */
function SectionTransform({ section: { x, y, width, heading }, children }) {
  return (
    <Transform x={x} y={y} scale={width / 100} rotation={heading}>
      {children}
    </Transform>
  );
}

function Stripe({ sections, color }) {
  return (
    <g>
      <path d={buildBandPath(sections)} fill={darkenColor(color, 0.16)} />
      <path d={buildBandPath(sections, -0.45, 0.34)} fill={color} />
      <SectionTransform section={sections[Math.floor(sections.length / 2)]}>
        <StrokedPath
          d="M-7-34L7-26L-7-18M-7-12L7-4L-7 4M-7 10L7 18L-7 26"
          color="#FFFFFF"
          width={4.5}
          opacity={0.4}
        />
      </SectionTransform>
    </g>
  );
}

/** A length of the scarf through `points` ("x,y,width x,y,width"). The fringe is at the last one. */
export function Scarf({ points, firstColorIndex = 0, hasFringe, ...transform }) {
  const sections = sampleRibbon(points);
  return (
    <Transform {...transform}>
      <path
        d={buildBandPath(sections)}
        fill={COLORS.indigo}
        opacity={0.18}
        transform="translate(2 6)"
      />
      {hasFringe && (
        <SectionTransform section={sections.at(-1)}>
          <StrokedPath
            d="M0-40Q30-40 52-54M0-20Q30-16 60-26M0 0Q30 6 62 0M0 20Q30 28 58 26M0 40Q24 50 50 52"
            color={COLORS.gold}
            width={14}
          />
        </SectionTransform>
      )}
      {splitStripes(sections).map((stripe, index) => (
        <Stripe
          key={index}
          sections={stripe}
          color={RAINBOW_COLORS[(firstColorIndex + index) % RAINBOW_COLORS.length]}
        />
      ))}
    </Transform>
  );
}

/** One turn of the scarf around a body, 190 units wide. Origin at the center of its top edge. */
export function ScarfTurn({ firstColorIndex = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-78-22Q0 4 78-22C100-22 102 20 84 26Q0 56-84 26C-102 20-100-22-78-22Z"
        fill={COLORS.pink}
        lightOffset={[-3, -9]}
        shadeOpacity={0.24}
      >
        <GridRepeat x={-93} columnCount={7} step={[31, 0]}>
          {(index) => (
            <Transform y={16 - (index - 3) ** 2 * 1.9} rotation={(3 - index) * 6}>
              <path
                d="M-14-40Q-22 0-14 40H24V-40Z"
                fill={RAINBOW_COLORS[(firstColorIndex + index) % RAINBOW_COLORS.length]}
              />
              <Gloss d="M-5-17L1-13L-5-9M-5-6L1-2L-5 2M-5 5L1 9L-5 13" width={2.2} opacity={0.4} />
            </Transform>
          )}
        </GridRepeat>
      </ShadedPath>
    </Transform>
  );
}

/** `turnCount` turns from the chin down, for a character's `neck`. */
export function ScarfCoil({ turnCount }) {
  return Array.from({ length: turnCount }, (_, index) => (
    <ScarfTurn
      key={index}
      y={index * 32}
      scale={1 + Math.min(index, 1) * 0.06}
      rotation={index % 2 ? 5 : -3}
      firstColorIndex={index * 2}
    />
  )).reverse();
}
