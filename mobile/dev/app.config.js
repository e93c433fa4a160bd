const { name, slug, version, extra, orientation } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  extra: { ...extra, apiPort: process.env.API_PORT },
  orientation,
  platforms: ['ios', 'android', 'web'],
};
