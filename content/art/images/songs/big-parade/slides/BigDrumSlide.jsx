import { BassDrum } from '../../../../props/BassDrum.jsx';
import { GoldStar } from '../../../../props/GoldStar.jsx';
import { Bunting } from '../../../../scenery/Bunting.jsx';
import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { BandMember, DepartingBug, DrumMallet, MARCH_POSE } from '../cast.jsx';
import { Street } from '../Street.jsx';

export function BigDrumSlide() {
  return (
    <>
      <Street firstVariant={1} x={-200} y={-330} scale={1.4} />
      <Sunburst x={500} y={620} opacity={0.25} />
      <Bunting start={[-20, 0]} end={[1220, 30]} count={10} scale={1.6} />
      <DepartingBug x={810} y={600} scale={0.8} color="#B07CF5" suitcaseColor={COLORS.gold} />
      <DepartingBug x={1040} y={640} scale={0.75} color="#4FD6C0" suitcaseColor={COLORS.red} />
      <DepartingBug x={910} y={830} scale={1.2} color="#FF7AB0" suitcaseColor={COLORS.blue} />
      <BandMember
        species="mouse"
        x={320}
        y={810}
        scale={1.5}
        expression="laugh"
        pose={{
          ...MARCH_POSE,
          lean: -8,
          leftHand: { x: -6, y: -84, bend: -30 },
          rightHand: { x: 176, y: -236, bend: 20, layer: 'back' },
          leftFoot: { x: -50, y: 0, rotation: 0 },
          rightFoot: { x: 50, y: 0, rotation: 0 },
        }}
        neck={
          <>
            <StrokedPath d="M-40 2L60 70" color="white" width={14} />
            <BassDrum x={124} y={76} scale={0.95}>
              <GoldStar scale={0.6} />
            </BassDrum>
          </>
        }
        heldLeft={<DrumMallet rotation={80} />}
        heldRight={<DrumMallet rotation={34} />}
      />
      <StrokedPath d="M680 560Q716 640 690 720M716 530Q764 640 730 740" color="white" width={10} />
      <FloatingNotes
        area={[760, 190, 320, 180]}
        count={3}
        scaleRange={[0.9, 1.2]}
        colors={[COLORS.indigo, COLORS.crimson]}
      />
    </>
  );
}
