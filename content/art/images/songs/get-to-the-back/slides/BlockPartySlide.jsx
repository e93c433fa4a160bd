import { SPECIES } from '../../../../characters/species/index.js';
import { ElectricGuitar } from '../../../../props/ElectricGuitar.jsx';
import { GrippingPaw } from '../../../../props/GrippingPaw.jsx';
import { Bunting } from '../../../../scenery/Bunting.jsx';
import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { FunkyPip } from '../cast.jsx';
import { CityBlock, FUNK_COLORS } from '../CityBlock.jsx';
import { BoomBox, Hydrant } from '../streetProps.jsx';

export function BlockPartySlide() {
  return (
    <>
      <CityBlock />
      <Bunting start={[-20, 50]} end={[1220, 30]} count={13} scale={1.3} colors={FUNK_COLORS} />
      <BoomBox x={895} y={690} scale={0.95} />
      <Glow x={390} y={440} radius={400} color="#FFF3A8" opacity={0.9} />
      <FunkyPip
        x={390}
        y={815}
        scale={1.6}
        expression="grin"
        neck={
          <Transform x={-24} y={76} rotation={-2} scale={0.92}>
            <ElectricGuitar color="#FFC21F" isStar />
            <GrippingPaw x={180} y={6} scale={0.9} color={SPECIES.frog.colors.paw} />
          </Transform>
        }
        pose={{
          lean: -7,
          headTilt: -2,
          leftHand: { x: -34, y: -100, bend: -16, layer: 'front' },
          rightHand: { x: 138, y: -100, bend: 16 },
          leftFoot: { x: -84, bend: 16 },
          rightFoot: { x: 104, y: -12, bend: 18, rotation: -26 },
        }}
      />
      <FloatingNotes area={[640, 230, 340, 50]} count={2} colors={['#FFFFFF', COLORS.plum]} />
      <Hydrant x={70} y={880} />
    </>
  );
}
