import { buildStorageEntries } from '../../test/factories';

/** Opens the app with `entries` in its storage. A reload keeps whatever the app has written since. */
export async function openAppWithEntries(page, entries) {
  await page.addInitScript((initialEntries) => {
    if (sessionStorage.getItem('isSeeded') === null) {
      sessionStorage.setItem('isSeeded', 'true');
      Object.entries(initialEntries).forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, entries);
  await page.goto('/');
}

/** Opens the profile picker. See buildStorageEntries for `family`. */
export function openApp(page, family) {
  return openAppWithEntries(page, buildStorageEntries(family));
}

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export async function passGate(page) {
  const question = await page.getByLabel(/^What is/).textContent();
  const [leftFactor, rightFactor] = question.match(/\d+/g);
  for (const digit of String(leftFactor * rightFactor)) {
    await pressButton(page, digit);
  }
  await pressButton(page, 'Check answer');
}

export async function openParentArea(page) {
  await pressButton(page, 'Parent area');
  await passGate(page);
}

export function openHome(page, name = 'Maya') {
  return pressButton(page, new RegExp(`^${name},`));
}

export async function openMode(page, modeTitle) {
  await pressButton(page, 'Brush!');
  await pressControl(page, 'radio', new RegExp(`^${modeTitle}`));
}

export async function startSession(page, modeTitle = 'Story Time') {
  await openMode(page, modeTitle);
  await pressButton(page, 'Start');
  await pressButton(page, 'I’m ready!');
  await page.getByRole('timer').waitFor();
}
