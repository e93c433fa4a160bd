import { Character } from '../../../../characters/Character.jsx';
import { PALETTE } from '../palette.js';
import { createStainedSpecies } from '../stains.jsx';

const STAINED_RACCOON = createStainedSpecies('raccoon', {
  paw: PALETTE.juice,
  foot: PALETTE.juice,
  pad: '#9DBBFF',
});

export function Ziggy(props) {
  return <Character species={STAINED_RACCOON} {...props} />;
}
