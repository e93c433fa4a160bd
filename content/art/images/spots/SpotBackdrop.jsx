import { LeafSprig } from '../../scenery/LeafSprig.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { darkenColor } from '../../shared/mixColors.js';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';

const OUTLINE =
  'M40 270C24 140 130 60 250 48C340 38 380 22 470 52C580 90 622 190 606 300C592 410 520 464 330 464C150 464 54 410 40 270Z';
const TONES = {
  lilac: '#E6D9FF',
  mint: '#C9F5E6',
  sky: '#CFECFF',
  peach: '#FFE8C4',
  pink: '#FFDCE8',
};

/** The blob behind a 640x480 spot. `tone` is a key of TONES; children are clipped to the blob. */
export function SpotBackdrop({ tone, hasGround = true, children }) {
  const color = TONES[tone];
  return (
    <>
      <PolkaDots points="46,130 596,84" radius={14} color={color} />
      <PolkaDots points="76,96 616,380" radius={8} color={color} />
      <ShadedPath d={OUTLINE} fill={color} shadeOpacity={0}>
        <Glow x={300} y={220} radius={280} color="#FFFFFF" />
        {hasGround && (
          <>
            <LeafSprig
              x={110}
              y={400}
              scale={0.6}
              rotation={-18}
              color={darkenColor(color, 0.07)}
            />
            <LeafSprig x={540} y={400} scale={0.5} rotation={10} color={darkenColor(color, 0.07)} />
            <path d="M0 400Q320 350 640 400V480H0Z" fill={darkenColor(color, 0.1)} />
          </>
        )}
        {children}
      </ShadedPath>
    </>
  );
}
