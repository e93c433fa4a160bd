import { EmbossedPath } from '../shared/EmbossedPath.jsx';
import { COLORS } from '../shared/propColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { GoldStar } from './GoldStar.jsx';

/** 200 units wide and 150 tall. */
export function OpenStorybook(transform) {
  return (
    <Transform {...transform}>
      <EmbossedPath
        d="M-90-132H90Q100-132 100-122V-24Q100-14 90-14H18Q0-2-18-14H-90Q-100-14-100-24V-122Q-100-132-90-132Z"
        colors={[COLORS.purple, '#8A2BE0']}
        edgeColor="#62109F"
        depth={7}
      />
      <Symmetric>
        <path d="M0-20Q36-36 88-26V-124H0Z" fill="#EBCFA8" />
        <path d="M0-28Q32-50 80-40Q86-39 86-46V-138Q86-144 80-145Q30-154 0-130Z" fill="#FFF9EE" />
      </Symmetric>
      <path d="M0-28Q7-33 14-36V-139Q6-135 0-130Z" fill="#F3DFC2" />
      <GoldStar x={-44} y={-95} scale={0.32} rotation={-6} />
      <StrokedPath
        d="M26-118Q46-126 70-122M26-95Q46-103 70-99M26-72Q40-78 54-77"
        color={COLORS.lilac}
        width={8}
      />
      <path d="M-40-40Q-30-39-20-37V0L-30-8L-40 0Z" fill={COLORS.pink} />
    </Transform>
  );
}
