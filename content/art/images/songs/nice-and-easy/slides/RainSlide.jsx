import { Droplet } from '../../../../props/Droplet.jsx';
import { Ladybug } from '../../../../props/Ladybug.jsx';
import { Rainbow } from '../../../../scenery/Rainbow.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Moss } from '../cast.jsx';
import { BambooRaft, JungleRiver, Thicket } from '../Jungle.jsx';

export function RainSlide() {
  return (
    <>
      <JungleRiver skyColors={['#7F9FE8', '#BCD9F5', '#F0F5E8']} bankY={660}>
        <Rainbow x={900} y={660} radius={400} />
      </JungleRiver>
      <Scatter area={[800, 20, 390, 760]} count={24} scaleRange={[0.4, 0.8]} opacity={0.85}>
        <Droplet color="#E6F7FF" />
      </Scatter>
      <Ripples x={920} y={760} />
      <Ripples x={1100} y={710} scale={0.6} />
      <BambooRaft x={330} y={860} scale={1.2} />
      <StrokedPath d="M190 740Q150 420 134 300Q124 200 190 180" color="#1E9E68" width={22} />
      <ShadedPath
        d="M110 240C90 40 560-30 850 270Q740 230 660 256Q540 200 430 230Q270 190 110 240Z"
        fill="#27B074"
        lightOffset={[0, -26]}
        shadeOpacity={0.25}
      >
        <StrokedPath
          d="M130 190Q480 30 830 254M280 140L340 196M430 122L520 196M580 142L660 216M280 140L350 76M430 122L520 84"
          color="#8FE08A"
          width={7}
        />
      </ShadedPath>
      <Droplet x={852} y={340} scale={1.2} />
      <Ladybug x={690} y={160} rotation={28} scale={0.42} />
      <Moss
        x={470}
        y={930}
        scale={1.75}
        hasShadow={false}
        expression={{ base: 'grin', eyes: 'arched' }}
        pose={{ base: 'brush', headTilt: 5, leftHand: { x: -164, y: -140, bend: 20 } }}
      />
      <Thicket x={1160} y={930} scale={0.62} isMirrored />
    </>
  );
}
