import { FoamTrail } from '../props/FoamTrail.jsx';
import { GridRepeat } from '../shared/GridRepeat.jsx';
import { MotionLines } from '../shared/MotionLines.jsx';
import { Hill } from './Hill.jsx';
import { buildRidgePath } from './outlines.js';

/** A full-width wave with foam along its `ridge`, which lists y values from left to right. */
export function Swell({ ridge, color = '#2BD9B8', bottomColor = '#0A9BB0' }) {
  const crestPath = buildRidgePath(ridge, 1200);
  return (
    <>
      <Hill ridge={ridge} color={color} bottomColor={bottomColor} />
      <GridRepeat y={58} rowCount={2} step={[0, 44]} stagger={-70}>
        <MotionLines d={crestPath} strokeDasharray="130 30 24 110" opacity={0.3} />
      </GridRepeat>
      <FoamTrail d={crestPath} width={46} />
    </>
  );
}
