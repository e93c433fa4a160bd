import { createLookup } from './createLookup';
import FACTS from './generated/facts.json';

export { FACTS };

export const getFact = createLookup('fact', FACTS);
