import { liveWindowAt } from '@spotting/core/live/liveWindow';
import { jwtDecode } from 'jwt-decode';
import { accountsApi } from '../../accounts';
import { badgesApi } from '../../badges';
import { billingApi } from '../../billing';
import { createApiClient } from '../../client';
import { fleetsApi } from '../../fleets';
import { liveApi } from '../../live';
import { locationsApi } from '../../locations';
import { leaderboardApi } from '../../leaderboard';
import { photosApi } from '../../photos';
import { registerApi } from '../../register';
import { fetchServerConfig } from '../../serverConfig';
import { syncApi } from '../../sync';
import { cannedReplies, STAND_IN_TOKEN } from '../cannedReplies';
import { standInAdapter } from '../standInAdapter';

const ID = '7d9f3c1e-0000-4000-8000-000000000000';
const LOGIN = { email: 'a@example.com', password: 'over the fence' };

const clientOf = (adapter, token = STAND_IN_TOKEN) =>
  createApiClient({ baseUrl: '', adapter, getToken: () => token, onUnauthorized: () => {} });

it("has a reply for each of the app's calls, and the schemas accept every one", async () => {
  const adapter = jest.fn(standInAdapter('on'));
  const client = clientOf(adapter);
  const accounts = accountsApi(client);

  // The client rejects any reply that fails its schema.
  await Promise.all([
    fetchServerConfig(client),
    accounts.signUp({ ...LOGIN, displayName: 'Anyone' }),
    accounts.signIn({ ...LOGIN, method: 'email' }),
    accounts.renew(),
    accounts.requestResetCode(LOGIN.email),
    accounts.resetPassword({ ...LOGIN, code: '12345678' }),
    accounts.changeProfile({ homeAirportIcao: 'EGLL' }),
    accounts.signOut(),
    accounts.standing('anyone'),
    accounts.changeEmail({ email: 'new@example.com', password: 'any' }),
    accounts.deleteAccount({ withdrawLocations: false }),
    billingApi(client).entitlement(),
    billingApi(client).redeem({ store: 'local', productId: 'pro_monthly' }),
    syncApi(client).pull({ limit: 100 }),
    syncApi(client).packPush([{ id: ID }])({}),
    photosApi(client).sendPart(ID, { entryId: ID, length: 1, offset: 0 }, new Uint8Array(1)),
    photosApi(client).heldAmong([ID]),
    fleetsApi(client).airlines(),
    fleetsApi(client).fleet('BAW'),
    fleetsApi(client).track([
      { airlineId: 'BAW', tracked: true, updatedAt: '2024-01-01T00:00:00Z' },
    ]),
    liveApi(client).flights('EGLL', liveWindowAt(Date.now())),
    locationsApi(client).list({ airportIcao: 'EGLL' }),
    locationsApi(client).add({ id: ID, airportIcao: 'EGLL', name: 'Mound', lat: 51, lon: 0 }),
    locationsApi(client).change({ id: ID, airportIcao: 'EGLL', name: 'Bank', lat: 51, lon: 0 }),
    locationsApi(client).remove(ID),
    locationsApi(client).report(ID),
    registerApi(client).offered(),
    locationsApi(client).rate(ID, { stars: 4 }),
    badgesApi(client).read(),
    badgesApi(client).backUp([]),
    leaderboardApi(client).read('aircraft'),
  ]);
  expect(adapter).toHaveBeenCalledTimes(Object.keys(cannedReplies()).length);
});

it("gives a token that names its user, and refuses a real account's", async () => {
  const { token, user } = await accountsApi(clientOf(standInAdapter('on'))).renew();
  expect(jwtDecode(token).sub).toBe(user.id);
  const real = syncApi(clientOf(standInAdapter('on'), 'a real token'));
  await expect(real.packPush([])({})).rejects.toMatchObject({ failure: 'unauthorized' });
});

it.each([
  ['offline', 'unreachable'],
  ['error', 'unavailable'],
])('fails every call when set to %s', async (mode, failure) => {
  await expect(accountsApi(clientOf(standInAdapter(mode))).renew()).rejects.toMatchObject({
    failure,
  });
});

it('answers late when set to slow', async () => {
  jest.useFakeTimers();
  const answered = jest.fn();
  void accountsApi(clientOf(standInAdapter('slow')))
    .renew()
    .then(answered);
  await jest.advanceTimersByTimeAsync(3000);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(answered).toHaveBeenCalled();
  jest.useRealTimers();
});

it('names the modes when the setting is mistyped', () => {
  expect(() => standInAdapter('true')).toThrow('one of: on, slow, offline, error');
});
