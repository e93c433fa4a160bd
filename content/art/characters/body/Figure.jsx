import { Transform } from '../../shared/Transform.jsx';
import { getHeadTransform, getTorsoTransform } from '../skeleton.js';
import { Arm } from './Arm.jsx';
import { Head, HeadBack } from './Head.jsx';
import { Leg } from './Leg.jsx';
import { Torso, TorsoBack } from './Torso.jsx';

// The head would hide most props that a hand holds in the middle layer.
function getArmLayer(hand, heldProp) {
  return heldProp && hand.layer === 'middle' ? 'front' : hand.layer;
}

function Limbs({ layer, heldLeft, heldRight, ...rig }) {
  const { leftFoot, rightFoot, leftHand, rightHand } = rig.pose;
  return (
    <g>
      {leftFoot.layer === layer && <Leg {...rig} side={-1} />}
      {rightFoot.layer === layer && <Leg {...rig} side={1} />}
      {getArmLayer(rightHand, heldRight) === layer && (
        <Arm {...rig} side={1}>
          {heldRight}
        </Arm>
      )}
      {getArmLayer(leftHand, heldLeft) === layer && (
        <Arm {...rig} side={-1}>
          {heldLeft}
        </Arm>
      )}
    </g>
  );
}

/** Stacks the body parts of a resolved species and pose. Children are in head coordinates. */
export function Figure({ species, pose, earDroop, neckwear, heldLeft, heldRight, children }) {
  const limbProps = { species, pose, heldLeft, heldRight };
  const headProps = { species, turn: pose.headTurn, earDroop };
  const headTransform = getHeadTransform(pose);
  return (
    <g>
      <TorsoBack species={species} pose={pose} />
      <Transform {...headTransform}>
        <HeadBack {...headProps} />
      </Transform>
      <Limbs layer="back" {...limbProps} />
      <Torso species={species} pose={pose} />
      <Limbs layer="middle" {...limbProps} />
      <Transform {...getTorsoTransform(pose)}>{neckwear}</Transform>
      <Transform {...headTransform}>
        <Head {...headProps} />
        {children}
      </Transform>
      <Limbs layer="front" {...limbProps} />
    </g>
  );
}
