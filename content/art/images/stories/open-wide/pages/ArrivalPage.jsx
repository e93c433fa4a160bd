import { FlowerPatch } from '../../../../scenery/FlowerPatch.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Clam, Sunny, Timber } from '../cast.jsx';
import { Lodge } from '../Lodge.jsx';
import { CornerReeds, Riverbank } from '../Riverbank.jsx';

const TIPTOE_POSE = {
  base: 'walk',
  lean: -2,
  leftHand: { x: 0, y: -104, bend: -22, layer: 'front' },
  rightHand: { x: 48, y: -110, bend: -26, layer: 'front' },
};

export function ArrivalPage() {
  return (
    <>
      <Riverbank sky="morning" riverY={450} ridge={[720, 680, 600, 560, 560]} sunX={110} />
      <ShadedPath
        d="M760 670Q660 730 400 750Q180 770 0 830V900H640Q900 820 950 670Z"
        fill="#F9E2A8"
      />
      <Lodge x={850} y={665} scale={1.05}>
        <Timber scale={0.72} pose="wave" headTurn={0.4} gaze={[1, 0.2]} isMirrored />
      </Lodge>
      <Clam x={1020} y={760} scale={0.9} />
      <Sunny
        x={310}
        y={830}
        scale={1.38}
        pose={TIPTOE_POSE}
        expression={{ base: 'worried', eyes: 'averted', effect: 'sweat' }}
        gaze={[1, -0.4]}
      />
      <FlowerPatch area={[760, 830, 340, 60]} />
      <CornerReeds />
    </>
  );
}
