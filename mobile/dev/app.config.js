const { name, slug, version, extra, orientation } = require('../app.json').expo;

module.exports = { name, slug, version, extra, orientation, platforms: ['ios', 'android', 'web'] };
