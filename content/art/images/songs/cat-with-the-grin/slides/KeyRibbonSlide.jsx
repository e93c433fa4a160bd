import { FloatingBubbles } from '../../../../scenery/FloatingBubbles.jsx';
import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { Skyline } from '../../../../scenery/Skyline.jsx';
import { JazzWillow } from '../cast.jsx';
import { KeyRibbon } from '../KeyRibbon.jsx';

export function KeyRibbonSlide() {
  return (
    <>
      <Sky colors={['#5B0F47', '#C21F52', '#FF7A47']} horizonY={900} />
      {[560, 440, 320].map((radius) => (
        <circle key={radius} cx={640} cy={400} r={radius} fill="#FF7A8A" fillOpacity={0.24} />
      ))}
      <Skyline x={-40} y={920} color="#6B1245" />
      <KeyRibbon x={-80} y={270} scale={0.44} rotation={-36} />
      <KeyRibbon x={780} y={-90} scale={0.44} rotation={36} />
      <KeyRibbon x={-110} y={725} rotation={-5} />
      <JazzWillow
        x={640}
        y={630}
        scale={1.28}
        expression={{ base: 'grin', eyes: 'arched' }}
        pose={{
          base: 'brush',
          lean: -9,
          headTilt: -2,
          leftHand: { x: -176, y: -170, bend: 16, gesture: 'open' },
          rightHand: { x: 96, y: -172, bend: 34 },
          leftFoot: { x: -24 },
          rightFoot: { x: 116, y: -52, bend: 10, rotation: -50 },
        }}
      />
      <FloatingNotes area={[120, 380, 170, 240]} count={3} scaleRange={[0.8, 1.3]} />
      <FloatingNotes area={[930, 300, 170, 320]} count={2} seed={4} scaleRange={[0.8, 1.3]} />
      <FloatingBubbles area={[800, 240, 110, 200]} count={5} />
    </>
  );
}
