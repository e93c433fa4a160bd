import { PartyBalloon } from '../../../../props/PartyBalloon.jsx';
import { Confetti } from '../../../../scenery/Confetti.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { BandMember } from '../cast.jsx';
import { BalloonBunch, Fountain } from '../decorations.jsx';
import { FlowerBeds, Street } from '../Street.jsx';

export function FountainSlide() {
  return (
    <>
      <Street shopScale={0.62} firstVariant={3} />
      <Fountain x={620} y={720} scale={1.05} />
      <PartyBalloon x={130} y={370} rotation={-6} />
      <PartyBalloon x={240} y={270} scale={0.8} color={COLORS.purple} />
      <PartyBalloon x={450} y={250} scale={0.7} rotation={8} color={COLORS.green} />
      <PartyBalloon x={820} y={290} scale={0.8} rotation={-8} color={COLORS.gold} />
      <BandMember
        species="elephant"
        x={300}
        y={810}
        scale={1.22}
        expression="joy"
        trunk="raised"
        pose={{
          base: 'dance',
          leftHand: { x: -170, y: -180 },
          rightHand: { x: 160, y: -190 },
          lean: -6,
        }}
      />
      <BandMember
        species="duck"
        x={910}
        y={810}
        scale={1.05}
        expression="laugh"
        pose="jump"
        heldRight={<BalloonBunch rotation={2} y={10} />}
      />
      <Confetti area={[0, 0, 1200, 380]} count={44} />
      <Confetti area={[0, 780, 1200, 110]} count={20} seed={4} />
      <FlowerBeds />
    </>
  );
}
