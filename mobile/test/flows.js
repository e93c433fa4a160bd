import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from './renderApp';

const COUNTDOWN_MS = 3000;

export function getGateAnswer() {
  const question = screen.getByLabelText(/^What is/).props['aria-label'];
  const [leftFactor, rightFactor] = question.match(/\d+/g);
  return leftFactor * rightFactor;
}

export async function enterGateDigits(answer) {
  for (const digit of String(answer)) {
    await pressButton(digit);
  }
}

export async function enterGateAnswer(answer) {
  await enterGateDigits(answer);
  await pressButton('Check answer');
}

export function passGate() {
  return enterGateAnswer(getGateAnswer());
}

/** From the profile picker. */
export async function openParentArea() {
  await pressButton('Parent area');
  await passGate();
}

/** From the profile picker. */
export function openHome(name = 'Maya') {
  return pressButton(new RegExp(`^${name},`));
}

/** From Home. */
export async function openMode(modeTitle) {
  await pressButton('Brush!');
  await pressControl('radio', new RegExp(`^${modeTitle}`));
}

/** From get-ready. Afterwards the timer has just started. */
export async function finishGetReady() {
  await pressButton('I’m ready!');
  await advanceTime(COUNTDOWN_MS);
}

/** From Home. */
export async function startSession(modeTitle = 'Story Time') {
  await openMode(modeTitle);
  await pressButton('Start');
  await finishGetReady();
}

/** From Home. Afterwards the celebration has just started. */
export async function completeSession(modeTitle = 'Story Time', plannedSec = 60) {
  await startSession(modeTitle);
  await advanceTime(plannedSec * 1000 + 600);
}

/** From a running session. */
export async function quitSession() {
  await pressButton('Quit');
  await pressButton('Stop for now');
}
