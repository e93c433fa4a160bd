import { GrassMound } from '../../../props/GrassMound.jsx';
import { Toadstool } from '../../../scenery/Toadstool.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';

/** The scenery's toadstool has a stem that is too narrow for a face. */
export function SmilingToadstool() {
  return (
    <g>
      <GrassMound scale={0.9} />
      <ShadedPath d="M-36-100H36Q54-50 52-22Q50 6 0 6Q-50 6-52-22Q-54-50-36-100Z" fill="#FFE6B8" />
      <ShadedPath
        d="M-100-104C-90-212 90-212 100-104Q102-80 72-82Q0-94-72-82Q-102-80-100-104Z"
        fill={COLORS.red}
      >
        <PolkaDots points="-52,-128 14,-160 62,-118" radius={18} color={COLORS.cream} />
        <PolkaDots points="2,-114 -36,-170 66,-160 -92,-104" radius={10} color={COLORS.cream} />
      </ShadedPath>
      <PropFace expression="grin" y={-50} scale={1.1} />
      <Toadstool x={70} y={10} scale={0.42} rotation={10} color={COLORS.orange} />
    </g>
  );
}
