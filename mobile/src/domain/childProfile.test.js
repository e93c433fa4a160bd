import { PROFILE } from '../../test/factories';
import { childProfileSchema } from './childProfile';

function parseProfile(changes) {
  return childProfileSchema.safeParse({ ...PROFILE, ...changes });
}

test.each([
  ['  Zoë ', 'Zoë'],
  ['Zoe\u0308', 'Zoë'],
  ['Mary\u00A0 Jane', 'Mary Jane'],
  ['O’Neil', 'O’Neil'],
  ['李明', '李明'],
  ['<b>007</b>', '<b>007</b>'],
  ['🦊'.repeat(20), '🦊'.repeat(20)],
])('the name %j is saved as %j', (name, expectedName) => {
  expect(parseProfile({ name }).data.name).toBe(expectedName);
});

test.each([
  [{ name: '   ' }, 'Enter a name or nickname.'],
  [{ name: '\u200B' }, 'Enter a name or nickname.'],
  [{ name: 'a'.repeat(21) }, 'Use 20 characters or fewer.'],
  [{ birthYear: null }, 'Choose a birth year.'],
  [{ topicIds: [] }, 'Choose at least one topic.'],
])('%j is refused with "%s"', (changes, expectedMessage) => {
  expect(parseProfile(changes).error.issues[0].message).toBe(expectedMessage);
});
