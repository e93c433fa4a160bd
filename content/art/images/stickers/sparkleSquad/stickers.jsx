import { ChunkyToothbrush } from '../../../props/ChunkyToothbrush.jsx';
import { DentalMirror } from '../../../props/DentalMirror.jsx';
import { MintyTube } from '../../../props/MintyTube.jsx';
import { PlaqueBug } from '../../../props/PlaqueBug.jsx';
import { SandTimer } from '../../../props/SandTimer.jsx';
import { SoapBubble } from '../../../props/SoapBubble.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { Sticker } from '../Sticker.jsx';
import { GoldenSmile } from './GoldenSmile.jsx';
import { RocketBrush } from './RocketBrush.jsx';
import { SuperTooth } from './SuperTooth.jsx';

export const SPARKLE_SQUAD = {
  'happy-tooth': (
    <Sticker bounds="-118 -176 214 184">
      <Transform rotation={-6}>
        <Symmetric>
          <StrokedPath d="M70-80Q96-84 102-110" color={COLORS.sky} width={13} />
        </Symmetric>
        <Tooth expression="grin" edgeColor={COLORS.sky} />
      </Transform>
    </Sticker>
  ),
  'trusty-brush': (
    <Sticker bounds="-114 -236 132 238">
      <g transform="rotate(-24) scale(1.2 1)">
        <ChunkyToothbrush color="#B678FF" expression="grin" />
      </g>
      <SoapBubble x={-8} y={-138} scale={0.36} />
      <SoapBubble x={-100} y={-84} scale={0.3} color={COLORS.aqua} />
      <SoapBubble x={-78} y={-40} scale={0.2} />
    </Sticker>
  ),
  'minty-tube': (
    <Sticker bounds="-56 -220 160 238">
      <MintyTube expression="wink" rotation={20} />
    </Sticker>
  ),
  'bubble-trio': (
    <Sticker bounds="-104 -92 216 192">
      <SoapBubble x={62} y={-42} color="#C29BFF" expression="joy" rotation={12} />
      <SoapBubble x={-36} scale={1.36} color="#62C2FF" expression="grin" rotation={-8} />
      <SoapBubble x={50} y={58} scale={0.84} color="#FF9BC2" expression="surprised" />
    </Sticker>
  ),
  'sand-timer': (
    <Sticker bounds="-68 -210 172 220">
      <SandTimer expression="happy" rotation={10} />
    </Sticker>
  ),
  'tiny-mirror': (
    <Sticker bounds="-6 -210 158 218">
      <DentalMirror expression="wink" rotation={28} />
      <Tooth x={100} y={4} scale={0.46} rotation={8} expression="joy" edgeColor={COLORS.sky} />
      <Twinkles points="10,-180 142,-104 14,-108" />
    </Sticker>
  ),
  'runaway-bug': (
    <Sticker bounds="-120 -192 230 200">
      <SoapBubble x={-98} y={-34} scale={0.44} />
      <SoapBubble x={-106} y={-88} scale={0.28} color={COLORS.lilac} />
      <PlaqueBug isRunning rotation={12} />
      <Twinkles points="-40,-162 90,-32" />
    </Sticker>
  ),
  'super-tooth': (
    <Sticker bounds="-146 -216 278 256">
      <SuperTooth />
    </Sticker>
  ),
  'rocket-brush': (
    <Sticker bounds="-136 -140 278 286">
      <RocketBrush />
    </Sticker>
  ),
  'golden-smile': (
    <Sticker bounds="-260 -474 520 538">
      <GoldenSmile />
    </Sticker>
  ),
};
