import { LeafSprig } from '../../../../scenery/LeafSprig.jsx';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';

/** A flour sack and a potted herb for the bottom left corner; mirror them for the right one. */
export function Groceries(transform) {
  return (
    <Transform {...transform}>
      {[-22, 26, 2].map((rotation) => (
        <LeafSprig
          key={rotation}
          x={40}
          y={-90}
          scale={0.66}
          rotation={rotation}
          color={rotation > 10 ? '#3F9460' : '#2E7D57'}
        />
      ))}
      <ShadedPath d="M-24-90H104L88 20H-8Z" fill="#D9683F" />
      <ShadedBox x={40} y={-92} width={146} height={34} radius={12} fill="#E8804F" />
      <ShadedOval x={176} y={-92} rx={54} ry={30} fill="#FFFFFF" />
      <ShadedPath d="M116-80H236Q272-20 250 30H100Q84-20 116-80Z" fill="#C99662" />
      <ShadedBox x={176} y={-76} width={146} height={30} radius={15} fill="#E0B27D" />
    </Transform>
  );
}
