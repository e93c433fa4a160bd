import { createLookup } from './createLookup';
import CATEGORIES from './data/categories.json';

export { CATEGORIES };

export const getCategory = createLookup('category', CATEGORIES);
