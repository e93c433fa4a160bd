import { dependencies } from '../../../package.json';
import { LIBRARY_CREDITS } from './libraryCredits';

test('every direct runtime dependency has a credit', () => {
  const uncreditedNames = Object.keys(dependencies).filter(
    (name) => !LIBRARY_CREDITS.some(({ packages }) => packages.test(name)),
  );
  expect(uncreditedNames).toEqual([]);
});
