import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 220 units wide and 170 tall. */
export function Crab({ color = '#FF6257', expression = 'grin', ...transform }) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath
          d="M60-52Q86-54 94-34M56-38Q76-34 80-14M42-28Q56-20 56-5M54-76Q78-84 80-108"
          color={COLORS.crimson}
          width={11}
        />
        <ShadedPath
          d="M78-100C44-104 44-152 66-166Q72-168 73-161L79-134L94-158Q98-163 102-157C118-134 108-98 78-100Z"
          fill={color}
          lightOffset={[-4, -6]}
        />
      </Symmetric>
      <ShadedOval y={-60} rx={70} ry={48} fill={color}>
        <ellipse cy="50" rx="52" ry="24" fill="#FFC9A8" />
        <PolkaDots points="-14,-34 2,-38 16,-33" radius={3.5} opacity={0.5} />
      </ShadedOval>
      <PropFace expression={expression} y={-68} scale={1.25} cheekColor={COLORS.blush} />
    </Transform>
  );
}
