import { screen } from '@testing-library/react-native';

import { fakeAudio } from '../fakeAudio';
import { completeSession, openHome } from '../flows';
import { advanceTime, pressBackButton, renderApp } from '../renderApp';

test('the back button leaves the celebration for Home and cancels its remaining sounds', async () => {
  await renderApp({ settings: { isMirrorEnabled: false } });
  await openHome();
  await completeSession('Fun Mode');
  await advanceTime(2500);
  await pressBackButton();
  await advanceTime(8000);

  expect(screen.getByRole('button', { name: 'Brush!' })).toBeOnTheScreen();
  expect(fakeAudio.playedKeys).not.toContain('effects/star-3');
  expect(fakeAudio.isPlaying('prompts/home-done')).toBe(true);
});
