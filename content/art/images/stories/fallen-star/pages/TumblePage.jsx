import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { StumpHouse } from '../../../../scenery/StumpHouse.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Caterpillar, Hazel } from '../cast.jsx';
import { CabbageRow } from '../Garden.jsx';
import { Highlands, NightPine, Slope } from '../Highlands.jsx';
import { PALETTE } from '../palette.js';
import { Star, Stardust } from '../Star.jsx';

const TUMBLING_POSE = {
  base: 'cheer',
  leftFoot: { x: -84, y: -6, rotation: -30, isSoleVisible: true },
  rightFoot: { x: 80, y: 6, rotation: 30, isSoleVisible: true },
};

function DistantGarden() {
  return (
    <g>
      <Hill ridge={[700, 660, 640, 630]} color={PALETTE.garden} />
      <StumpHouse x={1125} y={660} scale={0.38} />
      <CabbageRow y={700} scale={0.36} />
      <CabbageRow y={760} scale={0.48} />
      <CabbageRow y={840} scale={0.6} />
    </g>
  );
}

export function TumblePage() {
  return (
    <>
      <Highlands sky="evening" horizonY={660} />
      <DistantGarden />
      <Slope ridge={[330, 510, 680, 830, 980]} />
      <MotionLines
        d="M-20 200Q90 60 150 400Q260 60 560 640Q600 420 740 430"
        color={PALETTE.starlight}
        width={10}
        strokeDasharray="2 26"
      />
      <Cloud x={140} y={420} scale={0.55} rotation={28} color="#EBD6FA" variant={2} />
      <Cloud x={580} y={665} scale={0.7} rotation={28} color="#EBD6FA" variant={2} />
      <Stardust area={[30, 90, 620, 260]} count={22} />
      <Star x={835} y={490} scale={2.3} rotation={48} expression="scared" />
      <Hazel
        x={255}
        y={150}
        scale={1.05}
        rotation={152}
        pose={TUMBLING_POSE}
        expression={{ base: 'surprised', mouth: 'yawn' }}
        hasShadow={false}
      />
      <MotionLines d="M470 160Q570 190 610 280M520 140Q600 170 636 236M860 210Q980 230 1040 330M920 190Q1010 220 1056 286" />
      <Rock x={230} y={700} scale={1.1} color="#9273D6" />
      <Caterpillar x={230} y={618} expression="surprised" />
      <NightPine x={60} y={980} scale={1.1} />
      <NightPine x={400} y={1080} scale={0.75} />
    </>
  );
}
