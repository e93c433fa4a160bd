import { CATEGORIES } from './categories';
import { FACTS } from './facts';

test.each(CATEGORIES)('$id has 20 facts', ({ id }) => {
  expect(FACTS.filter(({ categoryId }) => categoryId === id)).toHaveLength(20);
});

test('no fact has more than 22 words', () => {
  expect(FACTS.filter(({ text }) => text.split(' ').length > 22)).toEqual([]);
});

test('no fact exceeds the 125 characters that its caption holds', () => {
  expect(FACTS.filter(({ text }) => text.length > 125)).toEqual([]);
});
