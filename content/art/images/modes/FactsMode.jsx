import { Character } from '../../characters/Character.jsx';
import { Planet } from '../../props/Planet.jsx';
import { Rocket } from '../../props/Rocket.jsx';
import { Telescope } from '../../props/Telescope.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { COLORS } from '../../shared/propColors.js';

export function FactsMode() {
  return (
    <>
      <Sky colors={['#1663C7', '#25A8E3', '#8CF0DE']} horizonY={520} />
      <StarField area={[0, 0, 800, 380]} count={44} />
      <Planet x={640} y={130} scale={0.95} rotation={-16} ringColor={COLORS.lemon} />
      <Planet x={400} y={76} scale={0.4} color={COLORS.pink} />
      <Rocket x={725} y={340} scale={0.38} rotation={24} />
      <TreeLine y={520} color="#3FC4C4" width={800} scale={0.6} />
      <Hill ridge={[510, 495, 535]} color="#12B39B" width={800} bottomY={600} />
      <Grass area={[0, 545, 800, 50]} count={10} color="#0C9485" />
      <CastShadow x={505} y={555} radius={110} />
      <Telescope x={500} y={555} scale={1.55} />
      <Character
        species="raccoon"
        x={215}
        y={555}
        scale={1.05}
        pose={{ base: 'point', rightHand: { x: 172, y: -236, bend: 22, gesture: 'open' } }}
        gaze={[1, -0.6]}
      />
    </>
  );
}
