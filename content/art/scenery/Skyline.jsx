import { createRandom } from '../shared/createRandom.js';
import { GridRepeat } from '../shared/GridRepeat.jsx';
import { Transform } from '../shared/Transform.jsx';

const ROOFS = [
  'M18 0V-26H82V0ZM47-26V-76H53V-26Z',
  'M-4 0V-10H104V0Z',
  'M0 0L50-62L100 0Z',
  'M8 0V-20H52V0Z',
  'M14 0C14-56 86-56 86 0Z',
];

/** Towers with lit windows, 1400 units wide and up to 360 high. Origin at bottom left. */
export function Skyline({ color, windowColor = '#FFE08A', seed = 1, ...transform }) {
  const random = createRandom(seed);
  const towers = Array.from({ length: 13 }, () => ({
    height: 130 + random() * 170,
    opacities: Array.from({ length: 21 }, () => (random() > 0.55 ? 0.9 : 0.12)),
  }));
  return (
    <Transform {...transform}>
      {towers.map(({ height, opacities }, index) => (
        <Transform key={index} x={index * 106} y={-height}>
          <path
            d={`M0 0H100V${height - 60}H107V${height}H0Z${ROOFS[(index + seed) % ROOFS.length]}`}
            fill={color}
          />
          <GridRepeat
            x={17}
            y={20}
            columnCount={3}
            rowCount={Math.floor(height / 40)}
            step={[26, 36]}
          >
            {(windowIndex) => (
              <rect
                width={14}
                height={19}
                rx={3}
                fill={windowColor}
                fillOpacity={opacities[windowIndex]}
              />
            )}
          </GridRepeat>
        </Transform>
      ))}
    </Transform>
  );
}
