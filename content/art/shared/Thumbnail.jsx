import { Canvas } from './Canvas.jsx';
import { FittedArt } from './FittedArt.jsx';

const SIZE = 256;

/** A transparent square that the children fill. `bounds` is their bounding box. */
export function Thumbnail({ bounds, children }) {
  return (
    <Canvas width={SIZE} height={SIZE}>
      <FittedArt bounds={bounds} size={SIZE} margin={10}>
        {children}
      </FittedArt>
    </Canvas>
  );
}
