import { ShadedPath } from './ShadedPath.jsx';
import { Transform } from './Transform.jsx';

/** A shaded rounded rectangle centered on (x, y). Children are markings relative to its center. */
export function ShadedBox({ width, height, radius = 6, fill, children, ...transform }) {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  const offset = -Math.min(9, width * 0.22, height * 0.22);
  const outline = [
    `M${-innerWidth / 2} ${-height / 2}`,
    `h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
  return (
    <Transform {...transform}>
      <ShadedPath d={outline} fill={fill} lightOffset={[offset, offset]}>
        {children}
      </ShadedPath>
    </Transform>
  );
}
