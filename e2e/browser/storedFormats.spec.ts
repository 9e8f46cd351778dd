import { browserStore } from '../storedFormats/browserStore';
import { OWNER, releases } from '../storedFormats/releases';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { rowsOn } from './support/logbookPage';

for (const { version, phone: store } of releases()) {
  test(`the app shows all that ${version} stored on a phone`, async ({ phone }) => {
    await phone.page.goto('/health');
    await browserStore(phone.page, store);
    // Whatever shows can only have come from the phone's own storage.
    await phone.blockApi();
    await phone.page.goto('/');
    // The fixture holds no token, so Sign-in opens over the logbook.
    await phone.skipSignIn();

    for (const registration of ['A6-EDP', 'G-EUOA']) {
      await expect(rowsOn(phone, registration).locator('img')).toBeVisible();
    }
    await phone.openTab('Fleets');
    for (const name of ['KLM', 'Aer Lingus']) {
      await expect(phone.button(`Stop tracking ${name}`)).toBeVisible();
    }
    await phone.page.getByRole('searchbox').fill('Virgin');
    await phone.tap(/^Virgin Atlantic/);
    await expect(phone.button(/^G-VZZZ, /)).toBeVisible();
    await phone.tap('Back');

    await phone.openTab('Profile');
    await expect(phone.text(OWNER.email)).toBeVisible();
    await expect(phone.button(/^Home airport: /)).toContainText('Heathrow');
    await expect(phone.page.getByRole('radio', { name: 'Light' })).toBeChecked();
    await phone.tap(/^Badges/);
    await expect(phone.page.getByRole('group', { name: /^10 aircraft.*Earned/ })).toBeVisible();
    await phone.tap('Back');

    await phone.openTab('Logbook');
    await openEditor(phone);
    await expect(phone.field('Registration')).toHaveValue('ZZ336');
  });
}
