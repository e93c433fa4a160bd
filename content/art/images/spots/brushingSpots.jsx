import { Character } from '../../characters/Character.jsx';
import { BrushCup } from '../../props/BrushCup.jsx';
import { Droplet } from '../../props/Droplet.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { PedestalSink } from '../../props/PedestalSink.jsx';
import { PlaqueBug } from '../../props/PlaqueBug.jsx';
import { SoapBubble } from '../../props/SoapBubble.jsx';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { ArchedDoor } from '../../scenery/ArchedDoor.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { Phone } from './Phone.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

export function MirrorSpot() {
  return (
    <>
      <SpotBackdrop tone="mint" />
      <Character
        species="fox"
        x={205}
        y={436}
        scale={0.8}
        pose="brush"
        expression="grin"
        gaze={[1, 0]}
      />
      <CastShadow x={460} y={434} radius={100} />
      <Phone x={460} y={262} scale={1.1} rotation={3}>
        <Character species="fox" y={140} scale={0.52} pose="brush" expression="grin" isMirrored />
        <Gloss d="M-60-84L-34-110" />
      </Phone>
      <ShadedBox x={454} y={420} width={170} height={30} radius={13} fill={COLORS.tan} />
      <Twinkles points="340,110 580,180" />
    </>
  );
}

function PauseSign() {
  return (
    <Transform rotation={8}>
      <StrokedPath d="M0 50V-90" color={COLORS.tan} width={14} />
      <ShadedOval y={-150} rx={80} fill={COLORS.purple}>
        <StrokedPath d="M-22-28V28M22-28V28" color="#FFFFFF" width={24} />
      </ShadedOval>
    </Transform>
  );
}

export function PausedSpot() {
  return (
    <>
      <SpotBackdrop tone="peach" />
      <Character
        species="turtle"
        x={290}
        y={432}
        scale={0.98}
        pose={{ base: 'sit', rightHand: { x: 164, y: -110, bend: 14 } }}
        expression="calm"
        headTilt={-6}
        heldRight={<PauseSign />}
      />
      <BrushCup x={120} y={424} scale={0.7} />
    </>
  );
}

export function QuitSpot() {
  return (
    <>
      <SpotBackdrop tone="sky" />
      <ArchedDoor x={490} y={396} scale={1.75} frameColor={COLORS.tan} />
      <Character
        species="dog"
        x={280}
        y={438}
        scale={0.84}
        pose="shrug"
        expression="thinking"
        gaze={[-1, 0.5]}
        heldLeft={<Toothbrush y={40} rotation={-20} hasFoam isMirrored />}
      />
      <PlaqueBug x={130} y={432} scale={0.45} />
    </>
  );
}

export function SpitSpot() {
  return (
    <>
      <SpotBackdrop tone="lilac" />
      <Character
        species="cat"
        x={290}
        y={420}
        scale={0.92}
        pose={{ offset: [0, 4], leftHand: { x: -104, y: -104 }, rightHand: { x: 108, y: -104 } }}
        expression="sing"
        hasShadow={false}
      />
      <Transform x={292} y={456}>
        <g transform="scale(1.15 0.74)">
          <PedestalSink />
        </g>
      </Transform>
      <Droplet x={291} y={276} scale={0.75} color="#FFFFFF" />
      <Droplet x={296} y={308} scale={0.9} color="#FFFFFF" />
      <Cloud x={294} y={334} scale={0.24} variant={1} />
      {[
        [254, 300],
        [334, 296],
        [320, 270],
      ].map(([x, y]) => (
        <SoapBubble key={x} x={x} y={y} scale={0.16} />
      ))}
      <Twinkles points="480,150 140,190 520,220" />
    </>
  );
}

export function NoSessionsSpot() {
  return (
    <>
      <SpotBackdrop tone="mint" />
      <StrokedPath d="M390 320L370 430M510 320L530 430" color={COLORS.tan} width={14} />
      <ShadedBox x={450} y={240} width={220} height={210} radius={20} fill="#FFFFFF">
        <rect x={-110} y={-105} width={220} height={46} fill={COLORS.pink} />
        <GridRepeat x={-74} y={-26} columnCount={4} rowCount={3} step={[48, 46]}>
          <circle
            r={16}
            fill="#F5F0FF"
            stroke={COLORS.lilac}
            strokeWidth={3}
            strokeDasharray="5 7"
          />
        </GridRepeat>
      </ShadedBox>
      <StrokedPath d="M400 124V150M500 124V150" color={COLORS.plum} width={11} />
      <Character
        species="panda"
        x={200}
        y={438}
        scale={0.85}
        pose={{ base: 'wave', rightHand: { x: 150, y: -150 } }}
        headTurn={0.4}
        gaze={[1, 0]}
        heldRight={<GoldStar x={16} y={-32} scale={0.4} />}
      />
    </>
  );
}
