import { FoamTrail } from '../../../props/FoamTrail.jsx';
import { PedestalSink } from '../../../props/PedestalSink.jsx';
import { ArchedDoor } from '../../../scenery/ArchedDoor.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { OakTree } from '../../../scenery/OakTree.jsx';
import { PoplarTree } from '../../../scenery/PoplarTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

export function Countryside({ skyColors, children }) {
  return (
    <>
      <Sky colors={skyColors} />
      {children}
      <Hill ridge={[470, 400, 500, 470, 380]} color="#A9E5B4" />
      <PoplarTree x={1090} y={520} scale={0.45} />
      <PoplarTree x={1160} y={530} scale={0.55} />
      <OakTree x={220} y={570} scale={0.36} fruitColor={COLORS.red} />
      <Hill ridge={[520, 580, 590, 520, 510]} color="#86DB7E" />
    </>
  );
}

/** A full-width track whose rail is at `y`. */
export function Track({ y }) {
  return (
    <Transform y={y}>
      <rect x={-200} y={4} width={1600} height={56} fill="#F2D9A6" />
      <Rail />
    </Transform>
  );
}

export function Rail() {
  return (
    <>
      <GridRepeat x={-200} y={12} columnCount={23} step={[72, 0]}>
        <rect width={44} height={24} rx={6} fill={COLORS.brown} />
      </GridRepeat>
      <StrokedPath d="M-200 7H1450" color="#7F7BB5" width={16} />
      <Gloss d="M-200 3H1450" width={4} />
    </>
  );
}

/** The station front, 620 units wide, with its top left corner at the origin. */
export function Station(transform) {
  return (
    <Transform {...transform}>
      <ShadedBox x={280} y={400} width={560} height={520} fill="#FFD9C2">
        <GridRepeat x={-280} y={-200} rowCount={10} step={[0, 48]}>
          <Gloss d="M0 0H560" width={4} />
        </GridRepeat>
      </ShadedBox>
      <ArchedDoor x={110} y={660} scale={2.2} color={COLORS.mint} />
      <GridRepeat y={130} columnCount={8} step={[78, 0]}>
        {(index) => (
          <path d="M0 0H78V50C78 100 0 100 0 50Z" fill={index % 2 ? 'white' : COLORS.red} />
        )}
      </GridRepeat>
      <ShadedPath d="M0 0H520L640 140H0Z" fill={COLORS.indigo}>
        <GridRepeat y={20} columnCount={11} rowCount={3} step={[60, 38]} stagger={30}>
          <Gloss d="M0 0Q30 40 60 0" width={5} opacity={0.2} />
        </GridRepeat>
      </ShadedPath>
      <circle cx={500} cy={290} r={40} fill="white" stroke={COLORS.amber} strokeWidth={11} />
      <StrokedPath d="M500 264V290L486 306" color={COLORS.ink} width={7} />
    </Transform>
  );
}

export function SinkFountain(transform) {
  return (
    <Transform {...transform}>
      <ShadedOval y={6} rx={190} ry={40} fill="#D9C8F5" />
      <ellipse cy={-4} rx={176} ry={28} fill="#6CCBF5" stroke="#F8F0FF" strokeWidth={11} />
      <PedestalSink />
      <Symmetric>
        <StrokedPath
          d="M0-166C0-370 50-350 56-310M-126-164Q-160-160-158-10"
          color="#8FE0FF"
          width={13}
        />
        <StrokedPath
          d="M0-166C0-370 50-350 56-310M-126-164Q-160-160-158-10"
          color="white"
          strokeDasharray="18 20"
        />
        <FoamTrail d="M134-4H180" width={24} />
      </Symmetric>
      <StrokedPath d="M66-218V-168" color="#6CCBF5" width={11} />
      <FoamTrail d="M-50-166H80" width={28} />
    </Transform>
  );
}
