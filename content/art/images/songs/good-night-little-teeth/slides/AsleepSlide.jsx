import { SPECIES } from '../../../../characters/species/index.js';
import { GrippingPaw } from '../../../../props/GrippingPaw.jsx';
import { OpenStorybook } from '../../../../props/OpenStorybook.jsx';
import { SleepLetters } from '../../../../props/SleepLetters.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Headboard, Pillow, Quilt } from '../bedding.jsx';
import { Bedroom } from '../Bedroom.jsx';
import { BedtimePoppy } from '../cast.jsx';

export function AsleepSlide() {
  return (
    <>
      <Bedroom />
      <Headboard x={790} y={740} />
      <Pillow x={790} y={480} scale={2.1} />
      <BedtimePoppy
        x={790}
        y={880}
        scale={1.6}
        hasShadow={false}
        expression="asleep"
        pose={{ headTilt: -13, leftHand: { x: -50, y: -110 }, rightHand: { x: 50, y: -110 } }}
      />
      <Quilt
        outline="M470 660Q790 590 1110 660Q1190 760 1200 920H370Q390 760 470 660Z"
        hem="M474 664Q790 596 1106 664"
      />
      <OpenStorybook x={840} y={810} scale={1.15} rotation={10} />
      <GrippingPaw x={690} y={626} scale={1.5} rotation={180} color={SPECIES.panda.colors.paw} />
      <GrippingPaw x={890} y={638} scale={1.5} rotation={190} color={SPECIES.panda.colors.paw} />
      <SleepLetters x={1020} y={270} scale={0.7} />
      <LightRays x={270} y={280} rotation={-56} opacity={0.16} color="#DDE6FF" />
      <Vignette x={700} opacity={0.25} />
    </>
  );
}
