import { Nightcap } from '../../../../props/Nightcap.jsx';
import { Tooth } from '../../../../props/Tooth.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { buildScallopPath } from '../../../../scenery/outlines.js';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { HangingStar, Pillow, Quilt } from '../bedding.jsx';
import { BedtimeOlive } from '../cast.jsx';
import { NightSky } from '../Treehouse.jsx';

export function CloudBedSlide() {
  return (
    <>
      <NightSky />
      <Moon x={190} y={200} scale={1.2} isCrescent />
      <LightRays x={190} y={200} rotation={-32} opacity={0.22} />
      <HangingStar x={480} y={210} />
      <HangingStar x={690} y={160} scale={0.75} />
      <Transform x={600} y={720}>
        <ShadedPath
          d={buildScallopPath({ radiusX: 580, radiusY: 170, lobeCount: 17, seed: 2 })}
          fill="#D9D0FF"
        />
      </Transform>
      <BedtimeOlive
        x={995}
        y={680}
        scale={1.15}
        isMirrored
        expression="calm"
        gaze={[1, 0.7]}
        pose={{ lean: 7, headTilt: 6, headTurn: 0.7, rightHand: { x: 140, y: -120, bend: 10 } }}
      />
      <GridRepeat x={228} y={592} columnCount={4} step={[172, 0]}>
        {(index) => (
          <Transform rotation={-4}>
            <Pillow y={-126} scale={0.73} color={index % 2 ? '#FF9CC4' : '#7FB8F5'} />
            <Tooth scale={0.92} edgeColor="#C9D6F5" expression="asleep" />
            {index === 0 && <Nightcap y={-144} />}
          </Transform>
        )}
      </GridRepeat>
      <Quilt
        outline="M120 570Q480 596 830 570Q880 660 860 750Q480 800 90 750Q80 660 120 570Z"
        hem="M124 574Q480 600 826 574"
      />
      <Cloud x={170} y={830} scale={1.7} color="#EEE8FF" />
      <Cloud x={640} y={860} scale={1.7} variant={1} color="#EEE8FF" />
      <Cloud x={1090} y={880} scale={1.4} color="#D9D0FF" />
    </>
  );
}
