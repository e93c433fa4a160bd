import { Barrel } from '../../../../props/Barrel.jsx';
import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { SoapBubble } from '../../../../props/SoapBubble.jsx';
import { Toothbrush } from '../../../../props/Toothbrush.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { Pebble, Ripple } from '../cast.jsx';
import { Deck, Mast, OpenSea, Rigging, Sail, ToothFlag } from '../Ship.jsx';

const SCRUB_POSE = {
  base: 'push',
  lean: 10,
  headTilt: -12,
  headTurn: 0.4,
  leftHand: { x: 10, y: -116, bend: -18, layer: 'front', gesture: undefined },
  rightHand: { x: 78, y: -88, bend: -10, layer: 'front', gesture: undefined },
};

function DeckBrush({ color }) {
  return <Toothbrush x={-146} y={-68} rotation={115} scale={1.85} color={color} />;
}

export function ScrubSlide() {
  return (
    <>
      <OpenSea />
      <Rigging x={10} y={500} />
      <Rigging x={1190} y={500} isMirrored />
      <Deck y={600} />
      <ToothFlag x={500} y={136} scale={0.98} />
      <Mast x={490} y={650} />
      <Sail x={470} y={-310} scale={1.55} />
      <Pebble
        x={270}
        y={760}
        scale={1.3}
        expression="sing"
        pose={SCRUB_POSE}
        heldRight={<DeckBrush color={COLORS.mint} />}
      />
      <Ripple
        x={930}
        y={770}
        scale={1.3}
        isMirrored
        pose={{ ...SCRUB_POSE, leftFoot: { y: -44, rotation: 70 } }}
        heldRight={<DeckBrush color={COLORS.pink} />}
      />
      <FoamTrail d="M400 780Q600 812 820 790" width={52} />
      <Scatter area={[550, 440, 150, 220]} count={5} scaleRange={[0.3, 0.7]}>
        <SoapBubble />
      </Scatter>
      <Barrel x={30} y={1000} />
    </>
  );
}
