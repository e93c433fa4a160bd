import { Droplet } from '../../../../props/Droplet.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Hazel, LittleAcorn, Mabel, Maple, Milo } from '../cast.jsx';
import { WOODS_COLORS } from '../palette.js';
import { CookiePlate, Ladder } from '../props.jsx';
import { Treehouse } from '../Treehouse.jsx';
import { Bracken, Woods } from '../Woods.jsx';

const TRUDGING_POSE = {
  base: 'walk',
  lean: 8,
  headTilt: 7,
  headTurn: 0.6,
  leftHand: { x: -70, y: -70, bend: -10 },
  rightHand: { x: 70, y: -70, bend: -4, layer: 'back' },
};

export function TooBigPage() {
  return (
    <>
      <Woods colors={WOODS_COLORS.overcast} horizonY={500}>
        <Cloud x={180} y={130} scale={1.3} variant={1} color="#A79BCB" />
        <Cloud x={590} y={190} scale={0.8} color="#C6B2D6" />
      </Woods>
      <GradientPath
        d="M800 620C640 650 300 680 0 760V900H640C700 780 900 740 1090 690Q1100 620 800 620Z"
        colors={['#F5D9BC', '#D6AEA8']}
      />
      <Tint color={WOODS_COLORS.overcast.far} amount={0.22}>
        <Treehouse x={980} y={320} scale={0.46} />
        <Ladder x={860} y={324} scale={0.5} rungCount={2} rotation={184} isSnapped />
      </Tint>
      <Hazel
        x={1085}
        y={690}
        scale={0.42}
        pose="hold"
        expression="sad"
        headTurn={-0.6}
        gaze={[-1, 0]}
      />
      <Milo
        x={735}
        y={660}
        scale={0.36}
        pose="hold"
        expression="worried"
        headTurn={-0.6}
        gaze={[-1, 0]}
      />
      <Maple
        x={895}
        y={710}
        scale={0.62}
        pose={{ base: 'shrug', tailRotation: 24 }}
        expression="worried"
        headTurn={0.4}
        gaze={[1, 0]}
        isMirrored
      />
      <CastShadow x={750} y={756} radius={80} />
      <CookiePlate x={745} y={756} scale={0.72} />
      <LittleAcorn x={980} y={770} expression="sad" />
      <Vignette opacity={0.4} />
      <Mabel
        x={400}
        y={850}
        scale={1.62}
        pose={TRUDGING_POSE}
        expression="sad"
        gaze={[0.3, 1]}
        trunk={[
          [50, 72],
          [84, 108],
          [104, 150],
        ]}
        isMirrored
      />
      <Droplet x={396} y={486} scale={0.8} color={COLORS.ice} />
      <FallingLeaves area={[20, 40, 760, 190]} count={8} seed={6} />
      <FallingLeaves area={[30, 560, 150, 200]} count={3} scaleRange={[0.8, 1.1]} />
      <Bracken color="#5E3358" />
    </>
  );
}
