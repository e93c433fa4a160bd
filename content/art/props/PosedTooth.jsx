import { ExpressiveFace } from '../shared/ExpressiveFace.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Tooth } from './Tooth.jsx';

const EDGE_COLOR = '#C9D6F5';
const ARMS = {
  cheer: 'M-70-90Q-106-100-112-144M70-90Q106-100 112-144',
  march: 'M-70-90Q-104-84-100-54M70-90Q104-80 114-112',
  disco: 'M-70-96Q-124-80-68-56M70-94Q104-112 118-164',
};

/** A Tooth with a Character `expression`. `pose` is a key of ARMS; `children` are its costume. */
export function PosedTooth({ pose = 'cheer', expression = 'joy', gaze, children, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d={ARMS[pose]} color={EDGE_COLOR} width={22} />
      <StrokedPath d={ARMS[pose]} color="white" width={15} />
      <Tooth edgeColor={EDGE_COLOR} />
      <ExpressiveFace expression={expression} gaze={gaze} y={-112} scale={0.64} />
      {children}
    </Transform>
  );
}
