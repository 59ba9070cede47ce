// Home, catalog, History, Settings and Paywall with their phone implementations.
import * as Iap from 'expo-iap';
import { screen } from 'expo-router/testing-library';
import { resetDevice } from './support/device';
import { FakeApi } from './support/fake-api';
import { pressButton, selectRadio, typeText } from './support/interactions';
import { renderApp } from './support/render-app';
import { buildScoredSession } from './support/scored-session-builder';

let api: FakeApi;

beforeEach(async () => {
  jest.useRealTimers();
  await resetDevice();
  api = new FakeApi();
});

function failRequests(failingRoute: string) {
  api.interceptRequest = (route) => (route === failingRoute ? 'network_error' : undefined);
}

test('Home does not claim that there are no sessions if it cannot load them', async () => {
  failRequests('GET /api/session-changes');
  await renderApp(api);
  expect(await screen.findByText(/You can still film a set/)).toBeOnTheScreen();
  expect(screen.queryByText(/No sessions yet/)).toBeNull();
});

test('Home says why a set is waiting', async () => {
  api.account.entitlement.analysesRemaining = 0;
  api.saveSession({ status: 'pending_upload', errorCode: 'quota_exhausted' });
  await renderApp(api);
  expect(await screen.findByText('Waiting for a free analysis')).toBeOnTheScreen();
});

test('a search result opens Capture', async () => {
  await renderApp(api, { initialUrl: '/catalog' });
  await typeText('Search exercises', 'squat');
  await pressButton('Air Squat');
  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('the athlete filter limits History to that athlete', async () => {
  api.account.user.coachMode = true;
  api.saveSession(buildScoredSession({}, { athleteLabel: 'Ana' }));
  api.saveSession(buildScoredSession({}, { athleteLabel: 'Ben' }));
  await renderApp(api, { initialUrl: '/history' });
  await pressButton('Athlete: All athletes');
  await selectRadio('Ben');
  expect(screen.getByTestId('session-row')).toHaveTextContent(/Ben/);
});

test('a setting that was not saved reverts and says so', async () => {
  failRequests('PATCH /api/account');
  await renderApp(api, { initialUrl: '/settings' });
  await selectRadio('lb');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
});

describe('paywall', () => {
  const price = { displayPrice: '59,99 €', price: 59.99 };
  const offer = { ...price, id: 'base', basePlanIdAndroid: 'base', offerTokenAndroid: 'offer' };

  async function buyPlan() {
    Iap.fetchProducts.mockResolvedValue([
      { ...price, id: 'formcoach.yearly', type: 'subs', subscriptionOffers: [offer] },
    ]);
    await renderApp(api, { initialUrl: '/paywall' });
    await pressButton('Subscribe');
  }

  test('a canceled purchase keeps the store’s price on screen without an error', async () => {
    Iap.requestPurchase.mockRejectedValue({ code: Iap.ErrorCode.UserCancelled });
    await buyPlan();
    await screen.findByRole('button', { name: 'Subscribe', disabled: false });
    expect(screen.getByText(/charged 59,99 € now and every year/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a deferred payment is reported as pending', async () => {
    Iap.requestPurchase.mockRejectedValue({ code: Iap.ErrorCode.DeferredPayment });
    await buyPlan();
    expect(await screen.findByText(/Your payment is pending/)).toBeOnTheScreen();
  });

  test('a replayed transaction that grants no plan is not reported as a subscription', async () => {
    Iap.requestPurchase.mockResolvedValue({ productId: 'formcoach.yearly', purchaseState: 'purchased' });
    api.interceptRequest = (route) =>
      route === 'POST /api/billing/purchases' ? { body: api.account } : undefined;
    await buyPlan();
    expect(await screen.findByText(/didn’t start your plan/)).toBeOnTheScreen();
  });

  test('a store failure is shown', async () => {
    Iap.requestPurchase.mockRejectedValue({ code: Iap.ErrorCode.ServiceError });
    await buyPlan();
    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });
});
