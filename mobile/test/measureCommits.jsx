import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../src/App';
import { createTestServices } from './createTestServices';
import { advanceTime } from './renderApp';

// Shorter than a timer tick, because one act() merges all of its updates into one commit.
const STEP_MS = 50;

/** Launches the app and returns `measureCommits(durationMs)`. */
export async function renderProfiledApp(options) {
  let commitTimesMs = [];
  render(
    <Profiler id="app" onRender={() => commitTimesMs.push(performance.now())}>
      <App services={createTestServices(options)} />
    </Profiler>,
  );
  await advanceTime(1000);

  return async function measureCommits(durationMs) {
    commitTimesMs = [];
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await advanceTime(STEP_MS);
    }
    const countsPerSecond = commitTimesMs.map(
      (startMs) =>
        commitTimesMs.filter((timeMs) => timeMs >= startMs && timeMs < startMs + 1000).length,
    );
    return {
      meanPerSecond: (commitTimesMs.length * 1000) / durationMs,
      peakPerSecond: Math.max(0, ...countsPerSecond),
    };
  };
}
