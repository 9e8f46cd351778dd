import { checkServerAddress } from '../checkServerAddress';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['development', 'http://192.168.1.20:3000', true],
  ['development', '', false],
  ['release', 'https://logbook.example.org', true],
  ['release', 'http://192.168.1.20:3000', false],
  ['release', 'logbook.example.org', false],
  ['release', '', false],
])('a %s build with the address "%s" starts: %s', (build, baseUrl, starts) => {
  jest.replaceProperty(globalThis as any, '__DEV__', build === 'development');
  const check = () => checkServerAddress({ baseUrl });
  if (starts) expect(check).not.toThrow();
  else expect(check).toThrow(/EXPO_PUBLIC_API_URL/);
});
