import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { mirrorPath } from '../geometry.js';
import { SHADE } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';
import { getTorsoTransform } from '../skeleton.js';

const BELLY_PATH = mirrorPath('M0-140C28-140 50-112 50-82C50-52 28-39 0-39');

/** The tail, whose origin is its root, and whatever the species carries on its back. */
export function TorsoBack({ species, pose }) {
  return (
    <Transform {...getTorsoTransform(pose)}>
      <Transform x={-48} y={-68} rotation={pose.tailRotation}>
        {species.tail}
      </Transform>
      <Transform x={pose.bodyTurn * -26}>{species.behindTorso}</Transform>
    </Transform>
  );
}

export function Torso({ species, pose }) {
  return (
    <Transform {...getTorsoTransform(pose)}>
      <ShadedPath d={species.torsoPath} fill={species.colors.fur} lightOffset={[-10, -5]}>
        <Transform x={pose.bodyTurn * 20}>
          <path d={BELLY_PATH} fill={species.colors.belly} />
          {species.torsoMarkings}
        </Transform>
        <Oval y={-180} rx={60} ry={27} fill={SHADE} />
      </ShadedPath>
    </Transform>
  );
}
