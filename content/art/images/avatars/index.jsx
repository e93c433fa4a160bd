import { Arm } from '../../characters/body/Arm.jsx';
import { EXPRESSIONS } from '../../characters/face/expressions.js';
import { Face } from '../../characters/face/Face.jsx';
import { FoamyToothbrush } from '../../characters/parts/FoamyToothbrush.jsx';
import { resolvePose } from '../../characters/poses/resolvePose.js';
import { SPECIES } from '../../characters/species/index.js';
import { Canvas } from '../../shared/Canvas.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { AvatarBody, BODY_PROPS } from './AvatarBody.jsx';
import { AVATAR_SIZE, AVATAR_TRANSFORM, HEAD_Y } from './avatarLayout.js';
import { Portrait } from './Portrait.jsx';

const FACE_NAMES = [
  'happy',
  'blink',
  'joy',
  'calm',
  'sleepy',
  'asleep',
  'yawn',
  'grin',
  'surprised',
  'chew',
];
const BRUSH_POSE = resolvePose('brush');

function Layer({ children }) {
  return (
    <Canvas width={AVATAR_SIZE} height={AVATAR_SIZE}>
      <Transform {...AVATAR_TRANSFORM}>{children}</Transform>
    </Canvas>
  );
}

export const images = {};

for (const [id, species] of Object.entries(SPECIES)) {
  for (const [name, bodyProps] of Object.entries(BODY_PROPS)) {
    images[`${id}/body-${name}`] = (
      <Layer>
        <AvatarBody species={species} {...bodyProps} />
      </Layer>
    );
  }
  for (const name of FACE_NAMES) {
    images[`${id}/face-${name}`] = (
      <Layer>
        <Transform y={HEAD_Y}>
          <Face species={species} expression={EXPRESSIONS[name]} />
        </Transform>
      </Layer>
    );
  }
  images[`${id}/arm-brush`] = (
    <Layer>
      <Arm species={species} pose={BRUSH_POSE} side={1}>
        <FoamyToothbrush species={species} pose={BRUSH_POSE} />
      </Arm>
    </Layer>
  );
  images[`${id}/portrait`] = <Portrait species={species} />;
}
