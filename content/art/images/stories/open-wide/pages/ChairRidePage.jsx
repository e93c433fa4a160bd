import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Clam, Sunny, Timber } from '../cast.jsx';
import { Clinic, PottedPlant, RiverWindow, ToothPoster } from '../Clinic.jsx';
import { DentalChair, TowelCabinet } from '../equipment.jsx';
import { PALETTE } from '../palette.js';

const RIDING_POSE = {
  base: 'sit',
  lean: -5,
  headTilt: -3,
  leftHand: { x: -190, y: -200, bend: 16, gesture: 'open' },
  rightHand: { x: 170, y: -220, bend: 16, gesture: 'open' },
};
const PRESSING_POSE = {
  lean: 3,
  headTilt: -14,
  headTurn: 0.7,
  bodyTurn: 0.4,
  leftHand: { x: -82, y: -82, bend: -30 },
  rightHand: { x: 146, y: -158, bend: -10, gesture: 'spread' },
};

function ChairButton(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-4C-60 30-90-40-130-10S-200 10-240-6" color={COLORS.plum} width={7} />
      <StrokedPath d="M0-60V0M-40 0H40" color={PALETTE.darkSteel} width={20} />
      <ShadedOval y={-130} rx={42} ry={30} fill={COLORS.red} />
      <ShadedBox y={-92} width={116} height={80} radius={16} fill={COLORS.gold}>
        <path d="M-40 12L-23-16L-6 12ZM6-16L23 12L40-16Z" fill={COLORS.plum} />
      </ShadedBox>
    </Transform>
  );
}

export function ChairRidePage() {
  return (
    <>
      <Clinic floorY={700} />
      <RiverWindow x={745} y={255} scale={0.68} />
      <ToothPoster x={960} y={240} scale={0.75} />
      <TowelCabinet x={1085} y={730} />
      <Clam x={1088} y={380} scale={0.9} />
      <DentalChair x={380} y={515} scale={1.06} height={280}>
        <Sunny pose={RIDING_POSE} expression={{ base: 'joy', mouth: 'smile' }} />
      </DentalChair>
      <MotionLines
        d="M210 740V620M180 650L210 616L240 650M130 620V500M100 530L130 496L160 530"
        color={COLORS.gold}
        width={16}
        opacity={1}
      />
      <Twinkles points="130,220 590,180 610,390" color="#FFFFFF" scale={1.3} />
      <ChairButton x={690} y={815} />
      <Timber x={860} y={820} scale={1.14} pose={PRESSING_POSE} gaze={[1, -1]} isMirrored />
      <PottedPlant x={50} y={930} />
    </>
  );
}
