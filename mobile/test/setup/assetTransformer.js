const ASSET_KEY = /assets\/(?:audio|images)\/(.+)\.\w+$/;

/** Turns a bundled asset into `{ uri: key }`, so that a test can tell which one is in use. */
module.exports = {
  process(_, filePath) {
    const [, key] = ASSET_KEY.exec(filePath.replaceAll('\\', '/'));
    return { code: `module.exports = ${JSON.stringify({ uri: key })};` };
  },
};
