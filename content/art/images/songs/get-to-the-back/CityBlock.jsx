import { BrickWall } from '../../../scenery/BrickWall.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Skyline } from '../../../scenery/Skyline.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

export const FUNK_COLORS = ['#8F3FD9', '#FF4F9A', '#FF8A2E', '#FFD633', '#2FD6B8', '#38A8F0'];

export function Sidewalk() {
  return (
    <>
      <GradientPath d="M0 670H1200V850H0Z" colors={['#C9A8D9', '#F0DAE8']} />
      <StrokedPath
        d="M0 740H1200M160 670L60 850M450 670L420 850M750 670L790 850M1040 670L1150 850"
        color="#A885C2"
        opacity={0.6}
      />
      <path d="M0 840H1200V870H0Z" fill="#A885C2" />
      <path d="M0 870H1200V1000H0Z" fill={COLORS.plum} />
    </>
  );
}

/** An orange wall with a painted stripe, from x = 0 to `wallWidth`, behind a sidewalk. */
export function CityBlock({ wallWidth = 1240, ...transform }) {
  return (
    <>
      <Sky colors={['#2FC4E0', '#A8F0E8', '#FFF0B8']} />
      <Transform {...transform}>
        <Skyline x={-60} y={680} scale={2} color="#8FD0EA" windowColor="#DDF6FF" />
        <Skyline x={-20} y={680} scale={1.1} color="#8F85D9" windowColor="#C9C2F5" seed={4} />
        <BrickWall
          x={-20}
          y={170}
          width={wallWidth}
          height={500}
          color="#FF8438"
          copingColor="#FFD9A8"
        />
        {FUNK_COLORS.slice(0, 2).map((color, index) => (
          <rect
            key={color}
            y={590 - index * 34}
            width={wallWidth - 20}
            height={34}
            fill={color}
            fillOpacity={0.75}
          />
        ))}
        <Sidewalk />
      </Transform>
    </>
  );
}

export function RainbowSwirl(transform) {
  return (
    <RadialRepeat count={3} {...transform}>
      {FUNK_COLORS.map((color, index) => (
        <path
          key={color}
          transform={`rotate(${index * 20})`}
          d="M0 0C200-260 700-200 1000 300L837 624C726 51 277-176 0 0Z"
          fill={color}
          stroke={color}
          strokeWidth={2}
        />
      ))}
    </RadialRepeat>
  );
}
