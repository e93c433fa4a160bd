import { ChunkyToothbrush } from '../../../props/ChunkyToothbrush.jsx';
import { Flame } from '../../../props/Flame.jsx';
import { GoldStar } from '../../../props/GoldStar.jsx';
import { Planet } from '../../../props/Planet.jsx';
import { SoapBubble } from '../../../props/SoapBubble.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

export function RocketBrush() {
  return (
    <g>
      <BackdropDisk scale={1.08} colors={['#2E1A75', '#8A3FE0']} />
      <Planet x={-48} y={-52} scale={0.26} color={COLORS.pink} ringColor={COLORS.lemon} />
      <GoldStar x={62} y={50} scale={0.2} rotation={14} />
      <Twinkles points="2,-80 84,8 22,80 -82,-4" color="white" scale={0.5} />
      <Transform x={-66} y={74} rotation={40}>
        <Flame y={-20} rotation={180} scale={0.46} />
        <Symmetric>
          <ShadedPath
            d="M24-76Q66-56 60 0Q58 8 52 2Q40-14 18-14Z"
            fill={COLORS.red}
            lightOffset={[-6, -3]}
          />
        </Symmetric>
        <ChunkyToothbrush color="#3FDDC4" expression="joy" scale={1.06} />
      </Transform>
      <SoapBubble x={-122} y={84} scale={0.28} />
      <SoapBubble x={-62} y={134} scale={0.24} color={COLORS.blush} />
      <Twinkles points="-104,-92 112,82 26,-126" />
    </g>
  );
}
