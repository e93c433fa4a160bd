import { PartyBalloon } from '../../../props/PartyBalloon.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Ripples } from '../../../scenery/Ripples.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS, RAINBOW_COLORS } from '../../../shared/propColors.js';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

export function BalloonBunch(transform) {
  return (
    <Transform {...transform}>
      {[
        [0, 1.3],
        [-20, 1.05],
        [19, 1],
      ].map(([rotation, scale], index) => (
        <PartyBalloon
          key={rotation}
          rotation={rotation}
          scale={scale}
          color={RAINBOW_COLORS[1 + index * 2]}
        />
      ))}
    </Transform>
  );
}

export function Fountain(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={310} />
      <ShadedPath d="M-270-90H270V-20Q0 40-270-20Z" fill="#C9BDF0" />
      <ellipse cy={-90} rx={268} ry={44} fill="#4FC3F7" stroke="#EEE8FF" strokeWidth={22} />
      <Ripples y={-88} scale={1.4} />
      <ShadedPath d="M-50-90Q-14-150-20-380H20Q14-150 50-90Q0-72-50-90Z" fill="#C9BDF0" />
      <ShadedPath d="M-140-270H140C120-190-120-190-140-270Z" fill="#B3A3E8" />
      <ellipse cy={-270} rx={138} ry={20} fill="#4FC3F7" stroke="#EEE8FF" strokeWidth={12} />
      <Symmetric>
        <StrokedPath
          d="M0-390C10-550 110-520 112-280M140-268Q196-260 200-96"
          color="#4FC3F7"
          width={24}
        />
        <StrokedPath
          d="M0-390C10-550 110-520 112-280M140-268Q196-260 200-96"
          color="white"
          width={7}
          strokeDasharray="50 26"
        />
        <PolkaDots points="186,-98 212,-104 200,-90 112,-278 130,-450 70,-510" radius={10} />
      </Symmetric>
      <ShadedOval y={-384} rx={32} fill={COLORS.gold} />
    </Transform>
  );
}
