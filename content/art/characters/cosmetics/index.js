import { GLASSES } from './glasses.jsx';
import { HATS } from './hats.jsx';
import { NECKWEAR } from './neckwear.jsx';

/** Elements by slot, then by cosmetic id. */
export const COSMETICS = { hat: HATS, glasses: GLASSES, neck: NECKWEAR };
