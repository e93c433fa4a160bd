/** An unfilled path. Other props are SVG attributes. */
export function StrokedPath({ color, width = 4, ...attributes }) {
  return <path fill="none" stroke={color} strokeWidth={width} {...attributes} />;
}
