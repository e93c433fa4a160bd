/** The root element of every image. `scale` multiplies the pixel size of the rendered file. */
export function Canvas({ width, height, scale = 1, children }) {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </svg>
  );
}
