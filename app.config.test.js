import createAppConfig from './app.config';
import { expo as baseConfig } from './app.json';

const BUILD_ENVIRONMENT = { API_URL: 'https://api.example', GOOGLE_MAPS_API_KEY: 'map-key' };

function buildConfig(overrides) {
  const environment = jest.replaceProperty(process, 'env', { ...BUILD_ENVIRONMENT, ...overrides });
  try {
    return createAppConfig({ config: baseConfig });
  } finally {
    environment.restore();
  }
}

test.each(['API_URL', 'GOOGLE_MAPS_API_KEY'])('a build without %s is refused', (name) => {
  expect(() => buildConfig({ [name]: undefined })).toThrow(
    `Environment variable ${name} is required`,
  );
});

test('a build with a clear-text API_URL is refused', () => {
  expect(() => buildConfig({ API_URL: 'http://api.example' })).toThrow('must start with https://');
});

test('the app receives API_URL without its trailing slash', () => {
  expect(buildConfig({ API_URL: 'https://api.example/' }).extra.apiUrl).toBe('https://api.example');
});

test('the map plugin receives the map key', () => {
  expect(buildConfig().plugins).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'map-key' },
  ]);
});
