// The rules are the same for both platforms, so only one Jest project runs this file.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ESLINT_PATH = path.join(
  path.dirname(require.resolve('eslint/package.json')),
  'bin/eslint.js',
);
const NETWORK_LINES = [
  "import axios from 'axios';",
  "import { fetch as streamFetch } from 'expo/fetch';",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'navigator.sendBeacon(url);',
];
const CAPTURE_LINES = [
  'camera.takePictureAsync();',
  'camera.recordAsync();',
  '<CameraView onBarcodeScanned={handleScan} />;',
];

/** Lints all the lines as the contents of `filePath`, and returns those that a restriction rejects. */
function listRestrictedLines(filePath) {
  const lines = [...NETWORK_LINES, ...CAPTURE_LINES];
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT_PATH, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    {
      cwd: path.resolve(__dirname, '../../..'),
      input: lines.join('\n'),
    },
  );
  const [{ messages }] = JSON.parse(stdout);
  return messages
    .filter(({ ruleId }) => ruleId.startsWith('no-restricted-'))
    .map(({ line }) => lines[line - 1]);
}

test('a feature can neither use the network nor capture a frame', () => {
  expect(listRestrictedLines('mobile/src/features/brushing/Example.jsx')).toEqual([
    ...NETWORK_LINES,
    ...CAPTURE_LINES,
  ]);
});

test('the API client can use the network but not capture a frame', () => {
  expect(listRestrictedLines('mobile/src/services/api/Example.jsx')).toEqual(CAPTURE_LINES);
});
