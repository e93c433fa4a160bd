import { EmbossedPath } from '../shared/EmbossedPath.jsx';
import { Gloss } from '../shared/Gloss.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Centered on the origin, 196 units wide. */
export function GlossyHeart(transform) {
  return (
    <Transform {...transform}>
      <EmbossedPath
        d="M0-56C20-102 98-96 98-28C98 18 44 58 10 79Q0 85-10 79C-44 58-98 18-98-28C-98-96-20-102 0-56Z"
        colors={['#FF9BBE', '#FF548D']}
        edgeColor="#D62F6E"
      />
      <Gloss d="M-78-30Q-76-60-50-64" width={12} />
    </Transform>
  );
}
