import {
  addPoints,
  formatPoint,
  interpolateValues,
  rotatePoint,
  sampleCurve,
} from '../geometry.js';
import { SHADE } from '../palette.js';
import { Clip } from './Clip.jsx';

const SEGMENT_COUNT = 40;
const SHADE_INSET = 3.8;
const LIGHT_SHIFT = -1.7;

function getEdge(sections, side) {
  return sections.map(({ point, heading, radius }) =>
    formatPoint(addPoints(point, rotatePoint([0, side * radius], heading))),
  );
}

/** `capFlatness` 1 gives semicircular ends; larger values flatten them. */
function createOutline(sections, capFlatness = 1) {
  const forwardEdge = getEdge(sections, -1);
  const returnEdge = getEdge(sections, 1).reverse();
  const createCap = ({ radius }) =>
    `A${radius * capFlatness - 0.1} ${radius * capFlatness - 0.1} 0 0 1 `;
  return `M${forwardEdge.join('L')}${createCap(sections.at(-1))}${returnEdge.join('L')}${createCap(sections[0])}${forwardEdge[0]}Z`;
}

// The shade has zero width at the root, so that the tube joins the body without a seam.
function getLitSection({ point, heading, radius }, index) {
  const strength = Math.sin((Math.min(1, (index / SEGMENT_COUNT) * 2.5) * Math.PI) / 2);
  const shift = LIGHT_SHIFT * strength;
  return {
    point: addPoints(point, [shift, shift]),
    heading,
    radius: radius - SHADE_INSET * strength,
  };
}

function createBandOutline(sections, { from, to }) {
  const bandSections = sections
    .slice(Math.round(from * SEGMENT_COUNT), Math.round(to * SEGMENT_COUNT) + 1)
    .map((section) => ({ ...section, radius: section.radius + 1 }));
  const last = bandSections.at(-1);
  const tip = {
    ...last,
    point: addPoints(last.point, rotatePoint([last.radius, 0], last.heading)),
  };
  return createOutline(to === 1 ? [...bandSections, tip] : bandSections, 3);
}

/**
 * A shaded, tapered curve through `points`: a limb, tail or trunk. `radii` are evenly spaced from
 * root to tip. Each of `bands` is `{ from, to, color }`, in fractions of the length.
 */
export function Tube({ points, radii, color, bands = [] }) {
  const sections = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => ({
    ...sampleCurve(points, index / SEGMENT_COUNT),
    radius: interpolateValues(radii, index / SEGMENT_COUNT),
  }));
  const outline = createOutline(sections);
  return (
    <g>
      <path d={outline} fill={color} />
      <Clip d={outline}>
        {bands.map((band) => (
          <path key={band.from} d={createBandOutline(sections, band)} fill={band.color} />
        ))}
        <path
          d={outline + createOutline(sections.map(getLitSection))}
          fill={SHADE}
          fillRule="evenodd"
        />
      </Clip>
    </g>
  );
}
