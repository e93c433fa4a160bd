const HIGHLIGHT_COLOR = '#FFFBD6';
const SHADOW_COLOR = '#24175E';

function parseChannels(color) {
  if (!/^#[\da-f]{6}$/i.test(color)) {
    throw new Error(`color must have the format #RRGGBB, received "${color}"`);
  }
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function mapChannels(color, transformChannel) {
  const channels = parseChannels(color).map(transformChannel).map(Math.round);
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Interpolates two #RRGGBB colors: `ratio` 0 returns `color` and 1 returns `targetColor`. */
export function mixColors(color, targetColor, ratio) {
  const targetChannels = parseChannels(targetColor);
  return mapChannels(
    color,
    (channel, index) => channel + (targetChannels[index] - channel) * ratio,
  );
}

/** Returns a warm highlight of `color`. The screen blend keeps it saturated. */
export function lightenColor(color, ratio = 0.22) {
  const screened = mapChannels(color, (channel) => 255 - (255 - channel) ** 2 / 255);
  return mixColors(
    mixColors(color, screened, Math.min(1, ratio * 1.8)),
    HIGHLIGHT_COLOR,
    ratio * 0.7,
  );
}

/** Returns an indigo shade of `color`. The multiply blend keeps it saturated. */
export function darkenColor(color, ratio = 0.18) {
  const multiplied = mapChannels(color, (channel) => channel ** 2 / 255);
  return mixColors(
    mixColors(color, multiplied, Math.min(1, ratio * 1.8)),
    SHADOW_COLOR,
    ratio * 0.7,
  );
}
