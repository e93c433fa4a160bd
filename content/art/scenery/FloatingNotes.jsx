import { MusicNote } from '../props/MusicNote.jsx';
import { COLORS } from '../shared/propColors.js';
import { Scatter } from '../shared/Scatter.jsx';

/** Music notes inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function FloatingNotes({ colors = [COLORS.gold], count = 4, ...scatter }) {
  return (
    <Scatter count={count} maxRotation={22} scaleRange={[0.55, 0.95]} {...scatter}>
      {(index) => <MusicNote color={colors[index % colors.length]} isBeamed={index % 2 === 0} />}
    </Scatter>
  );
}
