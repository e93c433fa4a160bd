import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { FernPlant } from './FernPlant.jsx';
import { LeafSprig } from './LeafSprig.jsx';

function BroadLeaf({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <path d="M0 0C-84-50-78-180 14-260C76-170 84-50 0 0Z" fill={color} />
      <path d="M0 0Q-6-140 14-260C76-170 84-50 0 0Z" fill={darkenColor(color, 0.13)} />
      <StrokedPath
        d="M0 0Q-5-130 10-228M-1-56l-36-38M-1-56l38-34M0-108l-34-38M0-108l38-32M3-158l-22-28M3-158l26-22"
        color={lightenColor(color, 0.17)}
      />
    </Transform>
  );
}

/** A leaf cluster for the bottom left corner, 330 by 330 units. Mirror it for the right corner. */
export function ForegroundLeaves({ color = '#17866B', ...transform }) {
  return (
    <Transform {...transform}>
      <LeafSprig x={50} y={10} rotation={10} scale={1.16} color={darkenColor(color, 0.22)} />
      <FernPlant x={190} y={40} scale={0.8} rotation={14} color={lightenColor(color, 0.06)} />
      <BroadLeaf x={0} y={30} rotation={-2} color={darkenColor(color, 0.08)} />
      <BroadLeaf x={10} y={40} rotation={46} scale={0.86} color={color} />
    </Transform>
  );
}
