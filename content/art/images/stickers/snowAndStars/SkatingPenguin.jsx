import { Character } from '../../../characters/Character.jsx';
import { Snowflake } from '../../../props/Snowflake.jsx';
import { PineTree } from '../../../scenery/PineTree.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const GLIDING_POSE = {
  lean: 10,
  headTilt: -6,
  leftHand: { x: -140, y: -200, bend: 10 },
  rightHand: { x: 180, y: -160, bend: 10 },
  leftFoot: { x: -112, y: -52, rotation: 50 },
  rightFoot: { x: 24, y: 0 },
};

function IceSkate(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-22 4V24M24 4V24M-44 24H44Q60 24 60 8" color="#7A86B5" width={9} />
      <ShadedPath
        d="M-40-40H16Q20-30 34-28Q54-22 48 2Q46 8 38 8H-32Q-42 8-42-2Z"
        fill={COLORS.red}
        lightOffset={[-4, -7]}
      />
      <StrokedPath d="M-38-40H14" color={COLORS.gold} width={14} />
      <Gloss d="M4-18L12-25M16-11L24-19" width={5} opacity={1} />
    </Transform>
  );
}

export function SkatingPenguin() {
  return (
    <g>
      <BackdropDisk x={14} y={-170} scale={2.1} colors={['#B98CFF', '#8FE3FF']} />
      <PineTree x={186} y={10} scale={0.42} snowColor="white" />
      <ShadedOval x={14} y={26} rx={226} ry={50} fill={COLORS.sky}>
        <Gloss d="M-30 2C-200-30-210 30-110 22M90 16L150 6" opacity={0.9} />
      </ShadedOval>
      <Character
        species="penguin"
        pose={GLIDING_POSE}
        expression="joy"
        hat="winter-hat"
        neck="cozy-scarf"
        hasShadow={false}
      />
      <IceSkate {...GLIDING_POSE.leftFoot} />
      <IceSkate {...GLIDING_POSE.rightFoot} />
      <Snowflake x={-172} y={-346} scale={0.52} />
      <Twinkles points="214,-336 -214,-70 244,-250" scale={2} />
    </g>
  );
}
