import { Character } from '../../../../characters/Character.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { PALETTE } from '../palette.js';

function ChefHat() {
  return (
    <Transform y={-8} rotation={-5}>
      <ShadedPath
        d="M-46-20C-96-36-76-100-34-86C-24-122 30-122 38-86C82-98 96-34 46-20Z"
        fill="#FFFFFF"
      >
        <StrokedPath d="M-22-30L-27-54M22-30L27-54" color="#E3D9EE" width={5} />
      </ShadedPath>
      <ShadedBox y={-12} width={108} height={26} radius={10} fill={PALETTE.red} />
    </Transform>
  );
}

function Apron() {
  return (
    <ShadedPath
      d="M-34 0H34L38 46Q62 60 64 104Q0 134-64 104Q-62 60-38 46Z"
      fill={PALETTE.red}
      lightOffset={[-7, -5]}
    >
      <PolkaDots
        points="-18,22 16,30 -8,50 -42,76 44,80 -40,102 38,106"
        radius={5}
        color={PALETTE.cream}
      />
      <path d="M-22 72H22Q22 104 0 104T-22 72Z" fill={PALETTE.cream} />
    </ShadedPath>
  );
}

export function Poppy(props) {
  return <Character species="panda" hat={<ChefHat />} neck={<Apron />} {...props} />;
}
