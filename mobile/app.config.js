/** Adds the verification server's address, from API_URL, to the configuration in app.json. */
module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL;
  if (apiUrl && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// URL, but is "${apiUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
};
