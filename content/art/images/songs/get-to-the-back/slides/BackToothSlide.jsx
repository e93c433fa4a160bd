import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { FunkyPip } from '../cast.jsx';
import { CityBlock } from '../CityBlock.jsx';
import { PressCamera } from '../streetProps.jsx';
import { CrunchingMolar, FrontTooth } from '../teeth.jsx';

export function BackToothSlide() {
  return (
    <>
      <CityBlock x={-30} y={-90} scale={1.1} />
      <path d="M330 900L500 660H800L860 900Z" fill="#E01F55" />
      <Glow x={900} y={400} radius={400} color="#FFF3A8" opacity={1} />
      <CrunchingMolar x={850} y={680} scale={2.8} />
      <EmphasisLines x={630} y={240} rotation={-46} />
      <FunkyPip
        x={220}
        y={740}
        scale={1.35}
        expression="happy"
        gaze={[1, -0.2]}
        pose={{ base: 'point', rightHand: { x: 186, y: -176, bend: 8, gesture: 'open' } }}
      />
      <FrontTooth x={490} y={800} scale={1.05} rotation={-5} glasses="heart-glasses" isMirrored />
      <FrontTooth x={680} y={810} scale={1.05} rotation={5} glasses="sunglasses" />
      <PressCamera x={905} y={860} scale={0.75} rotation={-4} isMirrored />
      <PressCamera x={1075} y={830} scale={0.8} isMirrored />
    </>
  );
}
