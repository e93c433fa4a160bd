import { Clip } from '../../characters/parts/Clip.jsx';
import { Gem } from '../../props/Gem.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { JeweledCrown } from '../../props/JeweledCrown.jsx';
import { BackdropDisk } from '../../shared/BackdropDisk.jsx';
import { Canvas } from '../../shared/Canvas.jsx';
import { EmbossedPath } from '../../shared/EmbossedPath.jsx';
import { COLORS } from '../../shared/propColors.js';
import { Sparkle } from '../../shared/Sparkle.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Laurel, MedalWing, RibbonTail } from './ornaments.jsx';

const CRESTS = {
  star: ({ colors, edgeColor }) => (
    <GoldStar y={-134} scale={0.32} colors={colors} edgeColor={edgeColor} />
  ),
  gem: () => <Gem y={-134} scale={1.55} />,
  crown: () => <JeweledCrown y={-102} scale={0.92} />,
};
const FLANKS = { laurel: Laurel, wing: MedalWing };

/** A badge. The children are its emblem: centered on the origin and clipped to radius 104. */
export function Medal({ frame, metal, fieldColors, children }) {
  const Flank = FLANKS[metal.flank];
  return (
    <Canvas width={384} height={384}>
      <Transform x={192} y={181} scale={0.99}>
        <Symmetric>
          <RibbonTail color={frame.ribbonColor} />
          {Flank && <Flank metal={metal} />}
        </Symmetric>
        <StrokedPath d={frame.outline} color={metal.edgeColor} width={5} />
        <EmbossedPath
          d={frame.outline}
          colors={metal.colors}
          edgeColor={metal.edgeColor}
          depth={11}
        />
        <Clip d={frame.field}>
          <BackdropDisk colors={fieldColors} scale={1.5} hasRays />
          {children}
          <StrokedPath
            d={frame.field}
            color={COLORS.ink}
            width={10}
            opacity="0.18"
            transform="translate(0 5)"
          />
        </Clip>
        <StrokedPath d={frame.field} color={metal.edgeColor} width={5} />
        {CRESTS[metal.crest]?.(metal)}
        <Sparkle x={-84} y={-88} scale={1.5} />
      </Transform>
    </Canvas>
  );
}
