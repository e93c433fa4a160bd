import { Tooth } from '../../../props/Tooth.jsx';
import { Toothbrush } from '../../../props/Toothbrush.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { WoodFloor } from '../../../scenery/WoodFloor.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

/** Sky and sea that meet at `horizonY`. */
export function OpenSea({
  skyColors = ['#2F8FE8', '#8FD8FF', '#E6FAFF'],
  seaColor = '#35B0E8',
  cloudColor,
  horizonY = 430,
}) {
  return (
    <>
      <Sky colors={skyColors} horizonY={horizonY} />
      <Cloud x={150} y={horizonY - 170} color={cloudColor} scale={0.9} />
      <Cloud x={1060} y={horizonY - 230} color={cloudColor} variant={1} scale={0.9} />
      <Water area={[0, horizonY, 1200, 900 - horizonY]} colors={[seaColor, '#1A4FB5']} />
    </>
  );
}

/** A railing above planks that start at `y`. */
export function Deck({ y }) {
  return (
    <>
      <GridRepeat x={20} y={y} columnCount={16} step={[78, 0]}>
        <path d="M-9-110H9Q4-80 15-52Q18-34 8-20H-8Q-18-34-15-52Q-4-80-9-110Z" fill="#8F4F35" />
      </GridRepeat>
      <ShadedBox x={600} y={y - 114} width={1240} height={30} fill={COLORS.brown} />
      <WoodFloor y={y} color="#C9824F" />
      <rect y={y - 26} width={1200} height={30} fill={COLORS.bark} />
    </>
  );
}

/** A rope ladder that rises 560 units from the origin. */
export function Rigging(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M0 0V-560M80 0L24-560M160 0L48-560M0-70H146M0-150H130M0-230H114M0-310H98M0-390H82M0-470H66"
        color="#F2D9A6"
        width={8}
      />
      <PolkaDots points="0,0 80,0 160,0" radius={13} color={COLORS.bark} />
    </Transform>
  );
}

/** Flies to the right from its top left corner; 300 by 200 units. */
export function ToothFlag(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M0 0Q80-26 160 0T310 0L276 96L310 196Q240 222 160 196T0 196Z" fill="#33277D" />
      <Transform x={140} y={100}>
        <Symmetric>
          <Toothbrush x={-84} y={66} rotation={52} scale={1.25} color={COLORS.gold} isMirrored />
        </Symmetric>
        <Tooth y={66} scale={0.74} expression="wink" edgeColor="#33277D" />
      </Transform>
    </Transform>
  );
}

/** Rises 800 units from the origin. */
export function Mast(transform) {
  return (
    <Transform {...transform}>
      <ShadedBox y={-400} width={44} height={800} fill={COLORS.brown} />
      <StrokedPath
        d="M-24-150L24-156M-24-166L24-172M-24-182L24-188"
        color={COLORS.sand}
        width={12}
      />
      <ShadedBox y={-10} width={80} height={30} radius={10} fill={COLORS.bark} />
    </Transform>
  );
}

/** Hangs from a yard centered on the origin; 440 by 280 units. */
export function Sail(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-200 0H200Q280 140 210 280Q20 220-190 280Q-140 140-200 0Z"
        fill="#FFF9EE"
        lightOffset={[-24, -14]}
      >
        <StrokedPath
          d="M-110-20Q-44 140-100 290M10-20Q80 140 20 290M130-20Q204 140 140 290"
          color={COLORS.red}
          width={56}
        />
      </ShadedPath>
      <StrokedPath d="M-220 0H220" color={COLORS.bark} width={20} />
    </Transform>
  );
}

/** Faces right, with its origin at the center of the gunwale; 1040 units long. */
export function Hull() {
  return (
    <>
      <StrokedPath d="M440-30L610-120" color={COLORS.bark} width={22} />
      <ShadedPath
        d="M-500-50H-380L-350 0H340Q420-10 520-70Q500 160 340 240H-400Q-490 140-500-50Z"
        fill="#A85A38"
        lightOffset={[-24, -10]}
      >
        <StrokedPath d="M-520 66H340Q440 56 540-4" color="#33277D" width={70} />
        <StrokedPath d="M-520 136H340Q440 126 540 66M-520 176H420" color={COLORS.bark} />
      </ShadedPath>
      <StrokedPath d="M-504-50H-380L-350 0H340Q420-10 520-70" color={COLORS.gold} width={20} />
      <GridRepeat x={-340} y={66} columnCount={5} step={[160, 0]}>
        <RoundWindow scale={0.7} color={COLORS.sky} frameColor={COLORS.gold} />
      </GridRepeat>
    </>
  );
}

/** Centered on its hub, with radius 110, on a post 170 units high. */
export function ShipWheel(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V170" color={COLORS.bark} width={32} />
      <RadialRepeat count={8}>
        <StrokedPath d="M0 0V-100" color={COLORS.tan} width={11} />
        <StrokedPath d="M0-92V-108" color={COLORS.tan} width={18} />
      </RadialRepeat>
      <circle r={72} fill="none" stroke={COLORS.bark} strokeWidth={22} />
      <circle r={72} fill="none" stroke={COLORS.gold} strokeWidth={5} />
      <ShadedOval rx={22} fill={COLORS.gold} />
    </Transform>
  );
}
