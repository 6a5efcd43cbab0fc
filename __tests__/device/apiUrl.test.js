import { getDevelopmentApiUrl } from '../../dev/device/developmentApiUrl';
import { parseReleaseApiUrl } from '../../src/device/releaseApiUrl';

test.each(['', undefined, 'http://api.example', 'https://', 'api.example'])(
  'a release refuses apiUrl=%j',
  apiUrl => {
    expect(() => parseReleaseApiUrl(apiUrl)).toThrow('must be an https:// URL');
  },
);

test('a release removes the trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.example/v1/')).toBe(
    'https://api.example/v1',
  );
});

test.each([
  [
    'http://192.0.2.7:8081/dev/index.bundle?platform=ios',
    'http://192.0.2.7:8000',
  ],
  ['file:///Porchlight.app/main.jsbundle', 'http://localhost:8000'],
])('a debug build loaded from %s uses %s', (scriptUrl, expectedApiUrl) => {
  expect(getDevelopmentApiUrl(scriptUrl)).toBe(expectedApiUrl);
});
