import { Canvas } from './Canvas.jsx';

/** Maps `{ name: Component }` to a group's `images` export, each on a canvas of the given size. */
export function createImages(componentsByName, canvasProps) {
  return Object.fromEntries(
    Object.entries(componentsByName).map(([name, Picture]) => [
      name,
      <Canvas key={name} {...canvasProps}>
        <Picture />
      </Canvas>,
    ]),
  );
}
