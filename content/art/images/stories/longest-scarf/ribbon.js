import { addPoints, formatPoint, getHeading, rotatePoint } from '../../../characters/geometry.js';

const SAMPLES_PER_SEGMENT = 60;
const STRIPE_ASPECT_RATIO = 0.72;

function interpolateCatmullRom([before, start, end, after], t) {
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return start + ((end - before) * t + quadratic * t ** 2 + cubic * t ** 3) / 2;
}

function sampleSegment(knots, segmentIndex) {
  const neighbors = [-1, 0, 1, 2].map(
    (offset) => knots[Math.min(knots.length - 1, Math.max(0, segmentIndex + offset))],
  );
  const getSample = (t) =>
    [0, 1, 2].map((axis) =>
      interpolateCatmullRom(
        neighbors.map((knot) => knot[axis]),
        t,
      ),
    );
  return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, index) => {
    const [x, y, width] = getSample(index / SAMPLES_PER_SEGMENT);
    return {
      x,
      y,
      width,
      heading: getHeading([x, y], getSample((index + 1) / SAMPLES_PER_SEGMENT)),
    };
  });
}

/** Returns the cross sections of the spline through `points` ("x,y,width x,y,width"). */
export function sampleRibbon(points) {
  const knots = points.split(' ').map((point) => point.split(',').map(Number));
  return knots.slice(1).flatMap((_, index) => sampleSegment(knots, index));
}

/** Groups `sections` into stripes whose length is proportional to their width. */
export function splitStripes(sections) {
  const stripes = [[sections[0]]];
  for (const section of sections.slice(1)) {
    const stripe = stripes.at(-1);
    stripe.push(section);
    if (
      Math.hypot(section.x - stripe[0].x, section.y - stripe[0].y) >
      section.width * STRIPE_ASPECT_RATIO
    ) {
      // Adjacent stripes overlap by one section, which hides the antialiasing seam.
      stripes.push(stripe.slice(-2));
    }
  }
  return stripes;
}

/** Returns the outline of `sections` between two offsets, in fractions of the width. */
export function buildBandPath(sections, startOffset = -0.5, endOffset = 0.5) {
  const getEdge = (offset) =>
    sections.map(({ x, y, width, heading }) =>
      formatPoint(addPoints([x, y], rotatePoint([0, offset * width], heading))),
    );
  return `M${[...getEdge(startOffset), ...getEdge(endOffset).reverse()].join('L')}Z`;
}
