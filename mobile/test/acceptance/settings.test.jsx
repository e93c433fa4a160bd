import { fireEvent, screen } from '@testing-library/react-native';

import { fakeAudio } from '../fakeAudio';
import { fakeCamera } from '../fakeCamera';
import { openParentArea } from '../flows';
import {
  advanceTime,
  changeAppState,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

async function openSettings(settings) {
  const { storage } = await renderApp({ settings });
  await openParentArea();
  await pressButton(/^Settings/);
  return { storage, readSettings: () => storage.readJson('brushwood:v1:settings') };
}

function emitSliderEvent(eventName, percent) {
  return performAction(() => fireEvent(screen.getByLabelText('Volume'), eventName, percent));
}

test('releasing the slider plays a sample at the saved volume', async () => {
  const { readSettings } = await openSettings();
  await emitSliderEvent('slidingComplete', 40);
  expect(readSettings().volume).toBe(0.4);
  expect(fakeAudio.findPlayer('effects/chime')).toMatchObject({ playing: true, volume: 0.4 });
});

test('a volume change without a release, as a screen reader makes, is saved', async () => {
  const { readSettings } = await openSettings();
  await emitSliderEvent('valueChange', 95);
  await advanceTime(500);
  expect(readSettings().volume).toBe(0.95);
});

test('an unsaved volume returns to the previous value', async () => {
  const { storage } = await openSettings();
  storage.shouldFailWrite = () => true;
  await emitSliderEvent('valueChange', 40);
  await emitSliderEvent('slidingComplete', 40);
  await pressButton('Don’t save');
  expect(screen.getByText('Volume 100%')).toBeOnTheScreen();
});

test('turning the mirror off is saved', async () => {
  const { readSettings } = await openSettings();
  await pressControl('switch', 'Live mirror');
  expect(readSettings().isMirrorEnabled).toBe(false);
});

test('turning the mirror on requests the camera', async () => {
  fakeCamera.status = 'undetermined';
  await openSettings({ isMirrorEnabled: false });
  await pressControl('switch', 'Live mirror');
  expect(screen.getByText('On while brushing')).toBeOnTheScreen();
});

test('the camera banner disappears after permission is granted in the system settings', async () => {
  fakeCamera.status = 'denied';
  await openSettings();
  await pressButton('Open device settings');

  fakeCamera.status = 'granted';
  await changeAppState('active');

  expect(screen.queryByRole('alert')).toBeNull();
});
