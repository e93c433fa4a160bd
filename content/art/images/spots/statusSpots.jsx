import { Character } from '../../characters/Character.jsx';
import { Acorn } from '../../props/Acorn.jsx';
import { BerryBasket } from '../../props/BerryBasket.jsx';
import { GrumbleCloud } from '../../props/GrumbleCloud.jsx';
import { SandTimer } from '../../props/SandTimer.jsx';
import { SleepLetters } from '../../props/SleepLetters.jsx';
import { Snail } from '../../props/Snail.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Log } from '../../scenery/Log.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { Phone } from './Phone.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

export function SaveFailedSpot() {
  return (
    <>
      <SpotBackdrop tone="peach" />
      <Character
        species="squirrel"
        x={250}
        y={436}
        scale={0.85}
        pose="shrug"
        expression="surprised"
        headTurn={0.4}
        gaze={[1, 0.8]}
      />
      <CastShadow x={460} y={432} radius={110} />
      <BerryBasket x={372} y={378} scale={0.66} rotation={76} isEmpty />
      <Acorn x={470} y={424} scale={0.28} rotation={50} />
      <Acorn x={556} y={424} scale={0.26} rotation={-24} />
      <Acorn x={520} y={310} scale={0.28} rotation={24} />
      <StrokedPath
        d="M446 312Q460 280 490 274"
        color={COLORS.tan}
        width={5}
        strokeDasharray="4 12"
      />
    </>
  );
}

function Wrench() {
  return (
    <Transform rotation={-12}>
      <ShadedPath
        d="M-11 30V-66C-48-80-42-126-13-134V-102Q0-92 13-102V-134C42-126 48-80 11-66V30Q0 44-11 30Z"
        fill="#8F9BD1"
        lightOffset={[-5, -3]}
      />
    </Transform>
  );
}

export function RecoverySpot() {
  return (
    <>
      <SpotBackdrop tone="sky" />
      <CastShadow x={470} y={434} radius={90} />
      <Phone x={470} y={310} scale={0.85} rotation={4}>
        <PropFace y={20} scale={1.5} expression="happy" />
        {[-35, 35].map((rotation) => (
          <ShadedBox
            key={rotation}
            x={16}
            y={-62}
            width={90}
            height={28}
            radius={13}
            rotation={rotation}
            fill={COLORS.sand}
          >
            <PolkaDots points="-6,-4 6,-4 0,4" radius={2} color={COLORS.brown} />
          </ShadedBox>
        ))}
      </Phone>
      <Character
        species="beaver"
        x={260}
        y={436}
        scale={0.88}
        pose={{ base: 'point', leftHand: { x: -156, y: -200, bend: 20 } }}
        expression="wink"
        headTurn={0.3}
        heldLeft={<Wrench />}
      />
      <Twinkles points="520,140 570,210" />
    </>
  );
}

/** One end of a cup telephone, with its opening on the left. */
function TelephoneCup(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-36-36L36-24Q46 0 36 24L-36 36Z" fill={COLORS.pink} lightOffset={[0, -8]}>
        <StrokedPath d="M0-36Q14 0 0 36" color="#FFFFFF" width={12} />
      </ShadedPath>
      <ellipse cx={-36} rx={11} ry={35} fill={COLORS.crimson} stroke="#FFFFFF" strokeWidth={5} />
    </Transform>
  );
}

export function OfflineSpot() {
  return (
    <>
      <SpotBackdrop tone="sky" />
      <StrokedPath
        d="M392 270C440 290 380 380 446 372M500 170C490 250 570 280 530 336Q516 354 496 360"
        color={COLORS.purple}
        width={7}
      />
      <StrokedPath
        d="M464 342L458 322M478 390L484 408M482 338L488 320"
        color={COLORS.amber}
        width={6}
      />
      <GrumbleCloud x={495} y={196} scale={0.78} color="#B8C2F5" expression="asleep" />
      <SleepLetters x={560} y={66} scale={0.3} />
      <Character
        species="raccoon"
        x={225}
        y={436}
        scale={0.86}
        pose={{ base: 'shrug', rightHand: { x: 160, y: -168 } }}
        expression="thinking"
        heldRight={<TelephoneCup y={-34} rotation={14} />}
      />
    </>
  );
}

export function WaitingSpot() {
  return (
    <>
      <SpotBackdrop tone="peach" />
      <Log x={240} y={432} scale={0.85} />
      <Character
        species="frog"
        x={240}
        y={366}
        scale={0.82}
        pose="sit"
        expression="calm"
        headTilt={7}
        headTurn={0.4}
        gaze={[1, 0.4]}
        hasShadow={false}
      />
      <CastShadow x={480} y={432} radius={84} />
      <SandTimer x={480} y={432} />
      <Snail x={480} y={230} scale={0.42} isMirrored />
    </>
  );
}
