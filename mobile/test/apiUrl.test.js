import createAppConfig from '../app.config';

function readApiUrl(environmentValue) {
  jest.replaceProperty(process, 'env', { ...process.env, API_URL: environmentValue });
  return createAppConfig({ config: {} }).extra.apiUrl;
}

test.each(['https://api.example.com', undefined])('API_URL=%s becomes extra.apiUrl', (apiUrl) => {
  expect(readApiUrl(apiUrl)).toBe(apiUrl);
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'API_URL=%s stops the build',
  (apiUrl) => {
    expect(() => readApiUrl(apiUrl)).toThrow('API_URL must be an https:// URL');
  },
);
