// Exports the production iOS and Android bundles, prints their sizes, and fails if one exceeds its
// budget or contains development code.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MAX_BUNDLE_MB = 4.5;
const MAX_ASSETS_MB = 80;
const DEVELOPMENT_SOURCE = /(^|\/)mobile\/(dev|test|e2e|benchmarks)\//;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function measureMegabytes(relativePaths) {
  const sizes = [...new Set(relativePaths)].map(
    (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size,
  );
  return sizes.reduce((total, size) => total + size) / 1e6;
}

function reportCheck(description, isPassed) {
  console.log(`${isPassed ? 'ok    ' : 'FAILED'} ${description}`);
  if (!isPassed) {
    process.exitCode = 1;
  }
}

/** Returns `[platform, { bundle, assets }]` pairs. */
function exportBundles(...options) {
  execFileSync('expo', ['export', '--platform', 'ios', '--platform', 'android', ...options], {
    cwd: MOBILE_DIRECTORY,
    // Standard output is a line per asset.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return Object.entries(readOutputJson('metadata.json').fileMetadata);
}

for (const [platform, { bundle }] of exportBundles('--source-maps', '--no-bytecode')) {
  const { sources } = readOutputJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  reportCheck(
    `${platform} development modules among ${sources.length}: ${developmentSources.join(', ') || 'none'}`,
    developmentSources.length === 0,
  );
}

if (process.platform === 'linux' && process.arch !== 'x64') {
  console.log(`skipped sizes: Hermes has no compiler for Linux on ${process.arch}`);
  process.exit();
}

// Without a source map Hermes keeps its debug information in the bundle, which is the larger case.
for (const [platform, { bundle, assets }] of exportBundles()) {
  const bundleMb = measureMegabytes([bundle]);
  const assetsMb = measureMegabytes(assets.map((asset) => asset.path));
  reportCheck(
    `${platform} Hermes bundle: ${bundleMb.toFixed(2)} of ${MAX_BUNDLE_MB} MB`,
    bundleMb <= MAX_BUNDLE_MB,
  );
  reportCheck(
    `${platform} assets: ${assetsMb.toFixed(1)} of ${MAX_ASSETS_MB} MB`,
    assetsMb <= MAX_ASSETS_MB,
  );
}
