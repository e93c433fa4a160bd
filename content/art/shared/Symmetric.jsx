/** Draws the children and their reflection across x = 0. */
export function Symmetric({ children }) {
  return (
    <g>
      {children}
      <g transform="scale(-1 1)">{children}</g>
    </g>
  );
}
