import { ForegroundLeaves } from './ForegroundLeaves.jsx';

/** Foreground leaves in both bottom corners of a picture of `width` by `height`. */
export function CornerLeaves({ color, width = 1200, height = 900, scale = 0.8 }) {
  return (
    <>
      <ForegroundLeaves x={-10} y={height + 15} scale={scale} color={color} />
      <ForegroundLeaves
        x={width + 10}
        y={height + 20}
        scale={scale * 0.88}
        color={color}
        isMirrored
      />
    </>
  );
}
