/** Shifts and narrows its children for a head `turn` (-1..1). Nearer features have more `depth`. */
export function FacePlane({ turn, depth = 30, children }) {
  return (
    <g transform={`translate(${turn * depth} 0) scale(${1 - Math.abs(turn) * 0.12} 1)`}>
      {children}
    </g>
  );
}
