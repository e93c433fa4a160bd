import { getToothpasteAmount, listBirthYears, needsAdultHelp } from './age';

const NOW_MS = Date.UTC(2027, 5, 1);

test('birth years cover ages 1 to 12', () => {
  expect(listBirthYears(NOW_MS)).toEqual([
    2026, 2025, 2024, 2023, 2022, 2021, 2020, 2019, 2018, 2017, 2016, 2015,
  ]);
});

test('the birth year of a child older than 12 stays selectable', () => {
  expect(listBirthYears(NOW_MS, 2013)).toContain(2013);
});

test.each([
  [3, 'smear'],
  [4, 'pea'],
])('at computed age %i the toothpaste amount is a %s', (age, expectedAmount) => {
  expect(getToothpasteAmount(age)).toBe(expectedAmount);
});

test.each([
  [7, true],
  [8, false],
])('at age %i, needsAdultHelp is %s', (age, expected) => {
  expect(needsAdultHelp(age)).toBe(expected);
});
