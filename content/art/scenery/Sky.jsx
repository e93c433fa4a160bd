import { GradientPath } from '../shared/GradientPath.jsx';

export const SKY_COLORS = {
  day: ['#5EC4FA', '#A8E4FB', '#F4FBE0'],
  dawn: ['#9FB8FA', '#FFC9D6', '#FFF0C2'],
  sunset: ['#8A55D6', '#FF8FA3', '#FFD98A'],
  night: ['#1A0F4D', '#3A2088', '#7440B5', '#D877B0'],
  overcast: ['#7385B8', '#A5B6D8', '#D8E4EE'],
};

/** A gradient from y = 0 to `horizonY`; the last color continues down to `height`. */
export function Sky({ colors = SKY_COLORS.day, width = 1200, height = 1500, horizonY = 620 }) {
  return (
    <g>
      <rect width={width} height={height} fill={colors.at(-1)} />
      <GradientPath d={`M0 0H${width}V${horizonY}H0Z`} colors={colors} />
    </g>
  );
}
