import { Butterfly } from '../../../../props/Butterfly.jsx';
import { Tooth } from '../../../../props/Tooth.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FlowerPatch } from '../../../../scenery/FlowerPatch.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Mountain } from '../../../../scenery/Mountain.jsx';
import { PineTree } from '../../../../scenery/PineTree.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Dottie } from '../cast.jsx';
import { Rail } from '../Railway.jsx';
import { BubbleSteam, Locomotive, Wagon } from '../Train.jsx';

export function ClimbSlide() {
  return (
    <>
      <Sky colors={['#3FAEF5', '#9BE0FB', '#E6FAF0']} horizonY={760} />
      <Sun x={130} y={150} />
      <Cloud x={1040} y={130} variant={2} />
      <Cloud x={110} y={330} scale={0.5} variant={1} />
      <Mountain x={60} y={800} scale={0.7} />
      <Hill ridge={[830, 680, 540, 380]} color="#7FD97A" />
      <PineTree x={1140} y={420} scale={0.55} />
      <Transform y={790} rotation={-16}>
        <GridRepeat x={10} y={186} columnCount={8} step={[168, 0]}>
          {(index) => <Tooth expression={['joy', 'happy', 'wink'][index % 3]} />}
        </GridRepeat>
        <Rail />
        <Wagon x={245} scale={0.76} color={COLORS.blue}>
          <Dottie y={60} scale={0.8} expression="joy" pose="cheer" hasShadow={false} />
        </Wagon>
        <BubbleSteam x={800} y={-305} scale={0.7} rotation={22} />
        <Locomotive
          x={660}
          scale={0.77}
          driver={{
            expression: 'joy',
            pose: {
              lean: -6,
              tailRotation: 40,
              leftHand: { x: -200, y: -280, bend: 30, gesture: 'open', layer: 'front' },
              rightHand: { x: 80, y: -128 },
            },
          }}
        />
      </Transform>
      <Hill ridge={[975, 858, 745, 630]} color="#45BA66" />
      <FlowerPatch area={[800, 810, 380, 90]} />
      <Butterfly x={1040} y={330} scale={0.4} rotation={16} />
    </>
  );
}
