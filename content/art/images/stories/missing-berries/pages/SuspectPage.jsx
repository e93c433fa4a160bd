import { Eye } from '../../../../characters/face/Eye.jsx';
import { SPECIES } from '../../../../characters/species/index.js';
import { MusicNote } from '../../../../props/MusicNote.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { MagnifyingGlass, Olive } from '../cast/Olive.jsx';
import { Ziggy } from '../cast/Ziggy.jsx';
import { Pantry } from '../kitchen/Pantry.jsx';
import { Beam, KitchenBee, Room } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';
import { JuiceDrip, PawPrint } from '../stains.jsx';

const INSPECTING_POSE = {
  lean: 10,
  headTilt: -8,
  headTurn: 0.8,
  bodyTurn: 0.6,
  rightHand: { x: 140, y: -160, bend: 24 },
};

function EnlargedEye() {
  return (
    <Transform rotation={24}>
      <circle r={64} fill="#FFE0A3" />
      <Transform scale={2.3}>
        <Eye shapeName="open" gaze={[0.8, 0]} face={SPECIES.owl.face} />
      </Transform>
    </Transform>
  );
}

export function SuspectPage() {
  return (
    <>
      <Room floorY={730} vanishingX={800} />
      <Pantry x={810} y={750} scale={1.4} isOpen />
      <Beam panPositions={[110, 230]} herbPositions={[370]} />
      <Vignette x={700} color={PALETTE.dusk} opacity={0.32} />
      <PawPrint x={600} y={850} rotation={60} />
      <PawPrint x={710} y={826} rotation={46} scale={0.9} />
      <Ziggy
        x={820}
        y={775}
        scale={1.38}
        pose={{ base: 'shrug', headTurn: -0.1 }}
        expression={{ base: 'calm', brows: 'raised', mouth: 'round' }}
        gaze={[-1, -1]}
        isMirrored
      />
      <JuiceDrip x={640} y={785} height={130} />
      <Olive
        x={215}
        y={930}
        scale={1.7}
        pose={INSPECTING_POSE}
        expression="determined"
        gaze={[1, 0]}
        heldRight={
          <MagnifyingGlass rotation={-24}>
            <EnlargedEye />
          </MagnifyingGlass>
        }
      />
      <MusicNote x={1040} y={380} scale={0.55} rotation={14} color={PALETTE.cream} />
      <KitchenBee x={570} y={200} isMirrored />
    </>
  );
}
