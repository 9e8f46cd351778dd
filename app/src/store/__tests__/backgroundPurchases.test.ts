import { answers, FREE_USER } from '../../../test/scriptedServer';
import { findNativeStore } from '../../services/billing/nativeStore';
import { storedSession } from '../../services/session/storedSession';
import { useLogbook } from '../logbookStore';
import { startApp } from '../startApp';
import { syncInBackground } from '../sync/syncInBackground';

jest.mock('../../api/connection', () => require('../../../test/scriptedServer'));
jest.mock('../../services/billing/nativeStore', () => ({ findNativeStore: jest.fn() }));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));
jest.useFakeTimers({ advanceTimers: true });
afterAll(() => useLogbook.getState().open?.close());

const PRO = { isPro: true, expiresAt: '2100-01-01T00:00:00.000Z' };

it('a background run delivers a purchase that was made outside the app, even to someone who has Pro', async () => {
  const claims = btoa(JSON.stringify({ sub: FREE_USER.id, exp: 4e9 }));
  const user = { ...FREE_USER, isPro: true, proExpiresAt: PRO.expiresAt };
  await storedSession.write({ user, token: `e30.${claims}.` });
  const native = {
    store: 'google',
    owned: async () => [],
    unfinished: jest.fn(async () => []),
    finish: jest.fn(),
  };
  jest.mocked(findNativeStore).mockReturnValue(native as any);
  const redeem = jest.fn(() => [200, PRO] as any);
  Object.assign(answers, {
    'GET /config': () => [200, { stores: ['google'], signInProviders: [] }],
    'GET /sync': () => [
      200,
      { entries: [], cursor: '0', hasMore: false, mark: 'm', serverTime: Date.now() },
    ],
    'GET /billing/entitlement': () => [200, PRO],
    'POST /billing/entitlement': redeem,
  });
  const launch = startApp();
  await syncInBackground(launch);
  expect(redeem).not.toHaveBeenCalled();

  native.unfinished.mockResolvedValue([
    { productId: 'pro', proof: 'late', transactionId: 'late' },
  ] as never);
  await syncInBackground(launch);
  expect(redeem).toHaveBeenCalledWith({ store: 'google', proof: 'late' });
  expect(native.finish).toHaveBeenCalledWith('late');
});
