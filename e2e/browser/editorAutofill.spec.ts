import { expectAccessible } from './support/axe';
import { fillEntry, openEditor, pick, picker } from './support/editor';
import { expect, test } from './support/fixtures';
import { rowsOn } from './support/logbookPage';

test('offline and with no set-up, four aircraft of no tracked fleet each take a registration and one tap', async ({
  phone,
}) => {
  const aircraft = [
    ['PH-HXA', 'Boeing 737-800 · Transavia'],
    ['N170SY', 'Embraer E175 · SkyWest Airlines'],
    ['N852FD', 'Boeing 777-200LR / 777F · FedEx'],
    ['N172SP', 'Cessna 172 Skyhawk'],
  ] as const;
  await phone.skipSignIn();
  await phone.page.waitForLoadState('networkidle');
  await phone.setOffline(true);

  await openEditor(phone);
  await pick(phone, 'Airport', 'LHR');
  for (const [registration] of aircraft) {
    await expect(phone.field('Registration')).toBeFocused();
    await phone.page.keyboard.type(registration.toLowerCase().replace('-', ''));
    await phone.button('Save and next').tap();
    await expect(phone.page.getByTestId('toast')).toContainText(`${registration} logged · New`);
  }
  await expect(phone.text('4 logged today')).toBeVisible();
  await phone.tap('Back');
  for (const [registration, details] of aircraft) {
    await expect(phone.button(new RegExp(`^${registration}, Spotted, ${details}`))).toBeVisible();
  }
});

test('on a small phone, the model, the ways out of a picker and a message far down are in view', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 320, height: 480 } });
  await phone.skipSignIn();
  await openEditor(phone);
  await fillEntry(phone, { registration: 'PH-BX?', type: 'Q400', kind: 'Flown', from: 'LHR' });
  await expect(picker(phone, 'Type')).toContainText(/^Type.?Dash 8-.400$/);
  for (const [tile, wayOut] of [
    ['Airline', /^No airline/],
    ['Type', /^Unlisted type/],
    ['Airport', /^Unlisted place/],
  ] as const) {
    await picker(phone, tile).click();
    await phone.page.getByRole('searchbox').fill('a');
    await expect(phone.button(wayOut)).toBeInViewport({ ratio: 1 });
    await phone.answer('Close');
  }

  await phone.tap('More');
  await fillEntry(phone, { notes: 'x'.repeat(501), registration: 'PH-BXA' });
  await picker(phone, 'Type').scrollIntoViewIfNeeded();
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expectAccessible(phone.page);

  await phone.field('Notes').fill('');
  await phone.field('Registration').fill('PH-BX?');
  await phone.tap('Save');
  await expect(rowsOn(phone)).toHaveCount(1);
});
