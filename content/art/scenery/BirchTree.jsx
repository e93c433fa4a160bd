import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { CastShadow } from './CastShadow.jsx';
import { Foliage } from './Foliage.jsx';

/** Origin at the base of the trunk; 250 units wide and 520 high. */
export function BirchTree({ color = '#8FD653', trunkColor = '#FFF6EA', seed = 1, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow x={8} radius={70} />
      <Foliage y={-376} radiusX={104} radiusY={146} color={color} seed={seed} />
      <StrokedPath d="M0-190Q44-206 62-256M-2-240Q-44-256-56-300" color={trunkColor} width={9} />
      <ShadedPath
        d="M-22 2Q-8-90-14-190Q-14-290 0-380Q8-290 12-190Q20-80 22 2Q0 8-22 2Z"
        fill={trunkColor}
        lightOffset={[-9, 0]}
      >
        <StrokedPath
          d="M-20-36h16M20-74h-16M-16-116h12M16-158H4M-16-206h12M10-262H2"
          color={darkenColor(trunkColor, 0.6)}
          width={6}
        />
      </ShadedPath>
      <Foliage
        x={76}
        y={-276}
        radiusX={58}
        radiusY={48}
        color={darkenColor(color, 0.06)}
        seed={seed + 1}
      />
      <Foliage
        x={-72}
        y={-318}
        radiusX={58}
        radiusY={50}
        color={lightenColor(color, 0.12)}
        seed={seed + 2}
      />
    </Transform>
  );
}
