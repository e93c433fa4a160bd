/** The shadow that an object casts on the ground, centered on (x, y). */
export function CastShadow({ x = 0, y = 0, radius }) {
  return <ellipse cx={x} cy={y} rx={radius} ry={radius * 0.15} fill="#24175E" fillOpacity={0.14} />;
}
