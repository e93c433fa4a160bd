import { Character } from '../../../characters/Character.jsx';
import { Droplet } from '../../../props/Droplet.jsx';
import { WaterLily } from '../../../props/WaterLily.jsx';
import { WaveBand } from '../../../props/WaveBand.jsx';
import { Cattails } from '../../../scenery/Cattails.jsx';
import { LilyPad } from '../../../scenery/LilyPad.jsx';
import { BackdropDisk } from '../../../shared/BackdropDisk.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Twinkles } from '../../../shared/Twinkles.jsx';

export function HappyHop() {
  return (
    <g>
      <BackdropDisk y={-240} scale={2.15} colors={['#FF9BC8', COLORS.lemon]} />
      <Cattails x={-176} y={-46} scale={0.86} rotation={-8} />
      <WaveBand y={-50} scale={2.15} />
      <LilyPad y={-50} scale={1.7} />
      <WaterLily x={166} y={-44} scale={1.2} />
      <Character
        species="frog"
        pose="jump"
        neck="bow-tie"
        x={-22}
        y={-62}
        rotation={8}
        hasShadow={false}
      />
      <Droplet x={140} y={-150} rotation={24} scale={1.3} />
      <Gloss d="M-30-122L-34-98M2-120L0-100" width={8} opacity={1} />
      <Twinkles points="-180,-434 232,-170 190,-430" scale={2} />
    </g>
  );
}
