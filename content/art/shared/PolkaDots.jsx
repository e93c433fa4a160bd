/** Circles of one `radius`. `points` has the format of SVG's points attribute: "x,y x,y". */
export function PolkaDots({ points, radius, color = 'white', opacity }) {
  return (
    <g fill={color} opacity={opacity}>
      {points.split(' ').map((point) => (
        <circle key={point} r={radius} transform={`translate(${point})`} />
      ))}
    </g>
  );
}
