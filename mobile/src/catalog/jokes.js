import { createLookup } from './createLookup';
import JOKES from './generated/jokes.json';

export { JOKES };

export const getJoke = createLookup('joke', JOKES);
