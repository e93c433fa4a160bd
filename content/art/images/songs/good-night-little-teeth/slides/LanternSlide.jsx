import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { FloatingBubbles } from '../../../../scenery/FloatingBubbles.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { BedtimePoppy } from '../cast.jsx';
import { Balcony, HangingLantern, HomeTree, NightSky, SleepingTown } from '../Treehouse.jsx';

export function LanternSlide() {
  return (
    <>
      <NightSky />
      <Moon x={170} y={210} scale={0.6} isCrescent />
      <Transform x={-10} y={-80} scale={1.25}>
        <SleepingTown x={100} y={590} />
      </Transform>
      <Balcony y={860} />
      <HomeTree x={1200} isMirrored />
      <HangingLantern x={400} y={380} scale={1.05} />
      <BedtimePoppy
        x={830}
        y={985}
        scale={2.05}
        expression={{ base: 'grin', eyes: 'closed', effect: undefined }}
        pose={{ base: 'brush', headTilt: -6 }}
      />
      <Glow x={600} y={400} radius={360} opacity={0.25} />
      <FloatingBubbles area={[1050, 380, 90, 200]} count={4} />
      <Fireflies area={[60, 660, 500, 160]} count={6} />
    </>
  );
}
