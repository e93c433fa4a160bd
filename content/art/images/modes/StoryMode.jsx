import { Character } from '../../characters/Character.jsx';
import { SPECIES } from '../../characters/species/index.js';
import { GoldStar } from '../../props/GoldStar.jsx';
import { Lantern } from '../../props/Lantern.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Moon } from '../../scenery/Moon.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { darkenColor } from '../../shared/mixColors.js';
import { COLORS } from '../../shared/propColors.js';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';

function BigBook(transform) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <path d="M0-128Q70-178 152-158V-30H0Z" fill="#FFF9EE" />
        <ShadedPath
          d="M0-122L164-148Q174-148 174-138L166-24Q166-16 156-14L0 6Z"
          fill={COLORS.mint}
        />
      </Symmetric>
      <StrokedPath d="M0-118V2" color={darkenColor(COLORS.mint)} width={20} />
      <GoldStar x={84} y={-70} scale={0.42} />
      <Moon x={-82} y={-72} scale={0.52} glowRadius={0} isCrescent />
      <Symmetric>
        <ShadedOval x={166} y={-84} rx={24} ry={28} fill={SPECIES.fox.colors.paw} />
      </Symmetric>
    </Transform>
  );
}

export function StoryMode() {
  return (
    <>
      <Sky colors={['#4A1C9E', '#8A3FE0', '#D98AE8']} horizonY={500} />
      <StarField area={[0, 0, 800, 340]} count={44} />
      <Moon x={110} y={120} scale={0.75} isCrescent />
      <TreeLine y={480} color="#7A3FC9" width={800} scale={0.8} />
      <Hill ridge={[500, 475, 500]} color="#5B2FAD" width={800} bottomY={600} />
      <Glow x={400} y={360} radius={360} />
      <Character
        species="rabbit"
        x={668}
        y={555}
        scale={0.8}
        pose="sit"
        headTilt={-8}
        headTurn={-0.6}
        gaze={[-1, 0.6]}
      />
      <Character
        species="fox"
        x={370}
        y={540}
        scale={1.1}
        pose={{ base: 'sit', tailRotation: 50 }}
        gaze={[0, 0.9]}
      />
      <BigBook x={370} y={560} scale={1.12} />
      <Lantern x={90} y={550} scale={0.7} />
      <Twinkles points="170,290 560,110 720,110" scale={1.3} />
    </>
  );
}
