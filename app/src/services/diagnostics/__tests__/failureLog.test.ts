import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../../../api/apiError';
import { describeFailure } from '../describeFailure';
import { logFailure, readFailures } from '../failureLog';
import { watchCrashes } from '../watchCrashes';

beforeEach(() => AsyncStorage.clear());

it("keeps an error's kind and place, and nothing of the user's", () => {
  const error = new SyntaxError('Bad note on G-EUOA:\n at the fence with myrtle@example.com');
  error.stack = [
    `SyntaxError: ${error.message}`,
    '    at decode (address at /Users/Myrtle Lane/app/main.jsbundle:1:2345)',
    'save@https://myrtle.example/js/index.js:7:8',
  ].join('\n');
  expect(describeFailure(Object.assign(error, { code: 'ERR_READ' }))).toBe(
    'SyntaxError ERR_READ\n  at decode (address at main.jsbundle:1:2345)\n  save@index.js:7:8',
  );
  const refusal = new ApiError('refused', 'G-EUOA is wrong.', { status: 400, code: 'invalid' });
  expect(describeFailure(refusal)).toBe('ApiError refused 400 invalid');
  expect(describeFailure('myrtle@example.com')).toBe('A thrown string');
});

it('counts repeats, and keeps the latest fifty', async () => {
  const error = new Error();
  for (let task = 0; task < 60; task++) void logFailure(`task ${task}`, error);
  for (let repeat = 0; repeat < 99; repeat++) void logFailure('task 20', error);
  const failures = await readFailures();
  expect(failures).toHaveLength(50);
  expect(failures.slice(0, 2)).toMatchObject([
    { what: 'task 20', times: 100 },
    { what: 'task 59' },
  ]);
});

it('has stored a fatal error by the time that the app is ended', async () => {
  const ended = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler(() => resolve(AsyncStorage.getItem('diagnostics/failures'))),
  );
  watchCrashes();
  ErrorUtils.getGlobalHandler()(new RangeError(), true);
  expect(await ended).toContain('RangeError');
});
