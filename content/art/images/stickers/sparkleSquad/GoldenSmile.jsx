import { Character } from '../../../characters/Character.jsx';
import { ChunkyToothbrush } from '../../../props/ChunkyToothbrush.jsx';
import { Gem } from '../../../props/Gem.jsx';
import { EmbossedPath } from '../../../shared/EmbossedPath.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { LegendaryBackdrop } from '../LegendaryBackdrop.jsx';

function RoyalBanner() {
  return (
    <g>
      <Symmetric>
        <path d="M150-36L256-50L230-6L262 34L150 44Z" fill={COLORS.amber} />
      </Symmetric>
      <EmbossedPath d="M-186-34Q0 6 186-34V36Q0 76-186 36Z" />
      <Symmetric>
        <Gem x={76} y={18} color={COLORS.mint} scale={1.1} />
        <Gem x={144} y={10} color={COLORS.blue} />
      </Symmetric>
      <Gem y={22} scale={1.6} />
    </g>
  );
}

export function GoldenSmile() {
  return (
    <g>
      <LegendaryBackdrop y={-218} scale={2.36} colors={['#7A2BD6', '#FF6B9D']} />
      <Character
        species="lion"
        pose="cheer"
        expression="grin"
        hat="royal-crown"
        y={46}
        scale={1.12}
        hasShadow={false}
        heldRight={<ChunkyToothbrush y={44} x={-4} rotation={6} scale={0.76} />}
      />
      <RoyalBanner />
      <Twinkles points="76,-186" color="white" scale={1.3} />
      <Twinkles points="-212,-424 214,-424" scale={2} />
    </g>
  );
}
