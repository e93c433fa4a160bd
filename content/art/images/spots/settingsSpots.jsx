import { Character } from '../../characters/Character.jsx';
import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { Bush } from '../../scenery/Bush.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Chimney } from '../../scenery/Chimney.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { FallingLeaves } from '../../scenery/FallingLeaves.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { Phone } from './Phone.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

function AlarmClock(transform) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath d="M50 70L68 104M44-70L58-94" color={COLORS.plum} width={14} />
        <Transform x={58} y={-90} rotation={34}>
          <ShadedPath d="M-38 4C-38-46 38-46 38 4Z" fill={COLORS.gold} lightOffset={[-6, -4]} />
        </Transform>
        <StrokedPath d="M96-138Q120-124 124-98" color={COLORS.amber} width={6} />
      </Symmetric>
      <ShadedOval rx={94} fill={COLORS.pink} />
      <circle r={72} fill="#FFFFFF" />
      <RadialRepeat count={12}>
        <circle cy={-59} r={3.5} fill={COLORS.lilac} />
      </RadialRepeat>
      <StrokedPath d="M0-46V0L-18 30" color={COLORS.plum} width={9} />
      <circle r={9} fill={COLORS.gold} />
    </Transform>
  );
}

export function RemindersSpot() {
  return (
    <>
      <SpotBackdrop tone="peach" />
      <CastShadow x={460} y={434} radius={100} />
      <AlarmClock x={460} y={322} rotation={4} />
      <Character
        species="owl"
        x={225}
        y={436}
        scale={0.85}
        pose="wave"
        isMirrored
        heldRight={<Toothbrush y={40} rotation={8} />}
      />
    </>
  );
}

function Padlock(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-26-30V-50C-26-86 26-86 26-50V-30" color={COLORS.steel} width={15} />
      <ShadedBox width={96} height={80} radius={20} fill={COLORS.gold} />
      <GlossyHeart scale={0.22} />
    </Transform>
  );
}

export function PrivacySpot() {
  return (
    <>
      <SpotBackdrop tone="mint" />
      <CastShadow x={320} y={430} radius={190} />
      <Chimney x={420} y={160} scale={0.7} color="#E8927C" />
      <ShadedPath d="M180 430V200L320 84L460 200V430Z" fill={COLORS.sand} lightOffset={[-16, 0]} />
      <GradientPath d="M224 430V260C224 130 416 130 416 260V430Z" colors={['#FFF9EE', '#FFEFB3']} />
      <StrokedPath d="M156 218Q250 150 320 76Q390 150 484 218" color={COLORS.pink} width={42} />
      <PolkaDots points="180,200 250,144 320,82 390,144 460,200" radius={8} />
      <Phone x={320} y={316} scale={0.76}>
        <PropFace scale={1.6} expression="asleep" />
      </Phone>
      <Bush x={150} y={436} scale={0.55} berryColor="#FFFFFF" />
      <Padlock x={440} y={396} rotation={8} />
      <Songbird x={216} y={148} scale={0.48} />
    </>
  );
}

function Broom(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-170V90" color={COLORS.brown} width={13} />
      <ShadedPath d="M-20 80H20Q50 120 56 170Q0 186-56 170Q-50 120-20 80Z" fill={COLORS.gold}>
        <StrokedPath d="M-16 116L-28 176M2 120V180M18 116L30 176" color={COLORS.amber} />
      </ShadedPath>
      <StrokedPath d="M-26 94H26" color={COLORS.pink} width={12} />
    </Transform>
  );
}

const SWEEPING_POSE = {
  base: 'walk',
  leftHand: { x: -100, y: -110 },
  rightHand: { x: 134, y: -108, bend: 18, layer: 'front' },
};

export function EraseSpot() {
  return (
    <>
      <SpotBackdrop tone="lilac" />
      <Cloud x={470} y={408} scale={0.5} />
      <Character
        species="hedgehog"
        x={235}
        y={430}
        scale={0.88}
        pose={SWEEPING_POSE}
        expression="calm"
        gaze={[1, 0.8]}
        heldRight={<Broom y={-40} x={4} rotation={6} scale={0.9} />}
      />
      <FallingLeaves area={[440, 290, 110, 120]} count={5} />
      <Twinkles points="110,400 450,190 520,140" />
    </>
  );
}
