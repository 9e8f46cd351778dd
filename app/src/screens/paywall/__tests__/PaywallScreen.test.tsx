import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { answers, FREE_USER } from '../../../../test/scriptedServer';
import { findNativeStore } from '../../../services/billing/nativeStore';
import { deliverPurchases } from '../../../store/account/billingStore';
import { getIsPro, useSession } from '../../../store/sessionStore';
import PaywallScreen from '../PaywallScreen';

jest.mock('../../../api/connection', () => require('../../../../test/scriptedServer'));
jest.mock('../../../services/billing/nativeStore', () => ({ findNativeStore: jest.fn() }));

const PRO = { isPro: true, expiresAt: '2100-01-01T00:00:00.000Z' };
const PAID = { productId: 'pro_yearly', proof: 'signed', transactionId: '17' };

const fakeStore = () => ({
  store: 'apple' as const,
  products: jest.fn(async () => [
    { id: 'pro_yearly', price: '€20.00' },
    { id: 'pro_monthly', price: '€2.00' },
  ]),
  purchase: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PAID }),
  owned: jest.fn().mockResolvedValue([]),
  unfinished: jest.fn().mockResolvedValue([]),
  refresh: jest.fn(),
  finish: jest.fn(),
});

let native: ReturnType<typeof fakeStore>;
let redeem: jest.Mock;

beforeEach(() => {
  native = fakeStore();
  jest.mocked(findNativeStore).mockReturnValue(native);
  let entitlement: object = { isPro: false, expiresAt: null };
  redeem = jest.fn(() => [200, (entitlement = PRO)]);
  answers['GET /config'] = () => [200, { stores: ['apple', 'local'], signInProviders: [] }];
  answers['GET /billing/entitlement'] = () => [200, entitlement];
  answers['POST /billing/entitlement'] = redeem;
  useSession.setState({ status: 'signedIn', token: 'token', user: FREE_USER });
});
afterEach(() => jest.restoreAllMocks());

const open = () => renderScreen('Paywall', PaywallScreen);
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

it('buys the chosen plan for this account, unlocks Pro and closes', async () => {
  const { currentRoute } = open();
  await press('Yearly, €20.00 a year', 'radio');
  expect(screen.queryByText(/Simulated/)).toBeNull();
  await press('Purchase');

  await screen.findByText('Pro is unlocked');
  expect(native.purchase).toHaveBeenCalledWith('pro_yearly', FREE_USER.id, undefined);
  expect(redeem).toHaveBeenCalledWith({ store: 'apple', proof: 'signed' });
  expect(native.finish).toHaveBeenCalledWith('17');
  expect([getIsPro(), currentRoute()?.name]).toEqual([true, 'Tabs']);
});

it('changes nothing on a failed, pending or cancelled purchase', async () => {
  native.purchase
    .mockRejectedValueOnce(new Error('Card declined.'))
    .mockResolvedValueOnce({ status: 'cancelled' })
    .mockResolvedValueOnce({ status: 'pending' });
  const { currentRoute } = open();

  await press('Purchase');
  await screen.findByText(/Card declined/);
  await press('Purchase');
  await waitForElementToBeRemoved(() => screen.queryByText(/Card declined/));
  await screen.findByRole('button', { name: 'Purchase', disabled: false });
  await press('Purchase');
  await screen.findByText(/waiting for your payment/);

  expect(redeem).not.toHaveBeenCalled();
  expect([getIsPro(), currentRoute()?.name]).toEqual([false, 'Paywall']);
});

it('keeps a purchase that the server did not hear of, and delivers it later', async () => {
  answers['POST /billing/entitlement'] = undefined;
  open();
  await press('Purchase');
  await screen.findByText(/The store has your purchase/);
  expect(native.finish).not.toHaveBeenCalled();

  answers['POST /billing/entitlement'] = redeem;
  native.owned.mockResolvedValue([PAID]);
  await act(deliverPurchases);
  expect(screen.getByText(/You have Pro until/)).toBeOnTheScreen();
  expect(native.finish).toHaveBeenCalledWith('17');
});

it('does not sell a second plan to someone who is paying for one', async () => {
  native.owned.mockResolvedValue([PAID]);
  open();
  await press('Purchase');
  await screen.findByText('Pro is unlocked');
  expect(native.purchase).not.toHaveBeenCalled();
});

it("sells Google's base plans of one product", async () => {
  Object.assign(native, { store: 'google' }).products.mockResolvedValue([
    { id: 'pro', basePlanId: 'yearly', price: '€20.00' },
    { id: 'pro', basePlanId: 'monthly', price: '€2.00' },
  ]);
  answers['GET /config'] = () => [200, { stores: ['google'], signInProviders: [] }];
  open();
  await screen.findByRole('radio', { name: 'Monthly, €2.00 a month' });
  await press('Yearly, €20.00 a year', 'radio');
  await press('Purchase');
  await screen.findByText('Pro is unlocked');
  expect(native.products).toHaveBeenCalledWith(['pro']);
  expect(native.purchase).toHaveBeenCalledWith('pro', FREE_USER.id, 'yearly');
});

it('finishes an old transaction before it buys', async () => {
  native.unfinished.mockResolvedValue([{ ...PAID, proof: 'ended', transactionId: '3' }]);
  redeem.mockReturnValueOnce([200, { isPro: false, expiresAt: null }]);
  open();
  await press('Purchase');
  await screen.findByText('Pro is unlocked');
  expect(native.finish.mock.calls).toEqual([['3'], ['17']]);
  expect(native.finish.mock.invocationCallOrder[0]).toBeLessThan(
    native.purchase.mock.invocationCallOrder[0],
  );
});

it('asks for the address to be confirmed before it sells', async () => {
  const email = 'myrtle@example.com';
  useSession.setState({ user: { ...FREE_USER, email, unconfirmedEmail: email } });
  const { currentRoute } = open();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
  await press('Confirm address');
  expect(currentRoute()?.name).toBe('ConfirmEmail');
});

it('restores, or says why it cannot', async () => {
  open();
  await press('Restore purchases');
  await screen.findByText(/No current subscription/);

  native.refresh.mockImplementation(() => native.owned.mockResolvedValue([PAID]));
  redeem.mockReturnValueOnce([
    409,
    { code: 'purchase_taken', message: 'It is another account’s.' },
  ]);
  await press('Restore purchases');
  await screen.findByText('It is another account’s.');

  await press('Restore purchases');
  await screen.findByText('Pro is restored');
  expect(getIsPro()).toBe(true);
});

it('simulates in a development build with no store', async () => {
  jest.mocked(findNativeStore).mockReturnValue(null);
  open();
  await screen.findByText(/Simulated purchase/);
  await press('Purchase');
  await screen.findByText('Pro is unlocked');
  expect(redeem).toHaveBeenCalledWith({ store: 'local', productId: 'pro_monthly' });
});

it('never simulates in a release build', async () => {
  jest.mocked(findNativeStore).mockReturnValue(null);
  jest.replaceProperty(globalThis as any, '__DEV__', false);
  open();
  await screen.findByText(/Pro cannot be bought/);
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});
