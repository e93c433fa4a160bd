import { ArchedDoor } from '../../../scenery/ArchedDoor.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** Points up from the hub at the origin; 340 units long. */
export function WindmillSail(transform) {
  return (
    <Transform {...transform}>
      <rect x={-30} y={-330} width={60} height={250} rx={5} fill="#FFF8EA" />
      <StrokedPath
        d="M-30-330H30V-80H-30ZM-30-280H30M-30-230H30M-30-180H30M-30-130H30"
        color="#C98A55"
        width={6}
      />
      <StrokedPath d="M0 0V-346" color={PALETTE.wood} width={13} />
    </Transform>
  );
}

/** Origin at bottom center; the hub is at y = -420. */
export function Windmill({ sailRotation = 35, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-140 0L-84-390H84L140 0Z"
        fill="#3F8FD8"
        lightOffset={[-44, 0]}
        shadeOpacity={0.22}
      >
        <GridRepeat y={-350} rowCount={6} step={[0, 40]}>
          <StrokedPath d="M-140 0H140" color="#6DB2EC" />
        </GridRepeat>
        <rect x={-140} y={-130} width={280} height={130} fill="#FFE9CB" />
      </ShadedPath>
      <StrokedPath
        d="M-150-130H150M-150-168H150M-150-168V-130M-90-168V-130M-30-168V-130M30-168V-130M90-168V-130M150-168V-130"
        color="#FFFFFF"
        width={9}
      />
      <ArchedDoor color={PALETTE.red} scale={0.85} />
      <RoundWindow y={-250} frameColor="#FFFFFF" scale={0.85} />
      <ShadedPath
        d="M-104-376C-104-540 104-540 104-376Q0-360-104-376Z"
        fill={PALETTE.red}
        lightOffset={[-24, -6]}
      />
      <RadialRepeat y={-420} count={4} rotation={sailRotation}>
        <WindmillSail />
      </RadialRepeat>
      <ShadedOval y={-420} rx={24} fill={PALETTE.wood} />
    </Transform>
  );
}
