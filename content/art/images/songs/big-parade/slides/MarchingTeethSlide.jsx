import { Bunting } from '../../../../scenery/Bunting.jsx';
import { Bush } from '../../../../scenery/Bush.jsx';
import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { BandMember, BandTooth, MARCH_POSE } from '../cast.jsx';
import { Street } from '../Street.jsx';

export function MarchingTeethSlide() {
  return (
    <>
      <Street firstVariant={2} x={-130} y={-210} scale={1.26} rotation={4} />
      <Bunting start={[-20, 40]} end={[1220, 10]} count={13} scale={1.3} />
      <BandTooth
        x={130}
        y={650}
        scale={0.85}
        rotation={7}
        color={COLORS.purple}
        expression="happy"
      />
      <BandTooth x={285} y={695} scale={1.05} rotation={8} color={COLORS.mint} />
      <BandTooth
        x={470}
        y={760}
        scale={1.15}
        rotation={7}
        color={COLORS.orange}
        expression="wink"
      />
      <BandTooth x={665} y={820} scale={1.35} rotation={8} color="#F5384F" expression="happy" />
      <BandMember
        species="duck"
        x={965}
        y={790}
        scale={1.25}
        expression="joy"
        pose={{
          ...MARCH_POSE,
          headTurn: -0.4,
          headTilt: 4,
          leftHand: { x: -126, y: -170, bend: 20 },
          rightHand: { x: 130, y: -176, bend: 18, layer: 'middle' },
        }}
      />
      <FloatingNotes
        area={[100, 200, 420, 120]}
        count={3}
        colors={[COLORS.indigo, COLORS.crimson]}
      />
      <Bush x={90} y={950} scale={1.3} berryColor={COLORS.pink} />
    </>
  );
}
