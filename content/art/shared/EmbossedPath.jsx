import { GradientPath } from './GradientPath.jsx';

/** A gradient-filled path above a darker bottom edge that is `depth` units thick. Gold by default. */
export function EmbossedPath({
  d,
  colors = ['#FFEE8C', '#FFCF33', '#FFB300'],
  edgeColor = '#DE8500',
  depth = 9,
}) {
  return (
    <g>
      <path d={d} fill={edgeColor} transform={`translate(0 ${depth})`} />
      <path d={d} fill={edgeColor} transform={`translate(0 ${depth / 2})`} />
      <GradientPath d={d} colors={colors} />
    </g>
  );
}
