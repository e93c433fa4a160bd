import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { Grass } from './Grass.jsx';
import { Hill } from './Hill.jsx';
import { TreeLine } from './TreeLine.jsx';

/** The land of a 1200x900 picture from y = 480 down: a tree line and two grassy layers. */
export function Meadow({
  color = '#93E27F',
  grassColor = '#45BA72',
  treeColor = '#8FD8C0',
  seed = 1,
  children,
}) {
  return (
    <>
      <TreeLine y={590} color={treeColor} scale={0.75} seed={seed} />
      <Hill
        ridge={[560, 585, 605, 580, 555]}
        color={lightenColor(color, 0.25)}
        bottomColor={darkenColor(color, 0.08)}
        bottomY={700}
      />
      {children}
      <Hill
        ridge={[680, 655, 670, 660, 675]}
        color={color}
        bottomColor={lightenColor(grassColor, 0.08)}
      />
      <Grass area={[0, 700, 1200, 190]} color={grassColor} seed={seed} />
    </>
  );
}
