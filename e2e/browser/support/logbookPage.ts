import { expect } from '@playwright/test';
import { fillEntry, saveEntry, type EntryInput } from './editor';
import type { Phone } from './phone';

/** The entry rows of the screen on top, or those that have `text`. */
export const rowsOn = (phone: Phone, text?: string | RegExp) =>
  phone.page.getByRole('button').and(phone.page.getByTestId('entry-row')).filter({ hasText: text });

/** The list reuses its rows, so their order on the screen is not their order in the page. */
export async function expectRegistrations(phone: Phone, registrations: string[]) {
  const shown = () =>
    rowsOn(phone).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.getAttribute('aria-label')?.split(',')[0]),
    );
  await expect.poll(shown).toEqual(registrations);
}

// These start and end on the Logbook.

export async function deleteEntry(phone: Phone, registration: string) {
  await rowsOn(phone, registration).click();
  await phone.tap('Delete');
  await phone.answer('Delete');
  await phone.dismissToast(`${registration} deleted`);
}

export async function editEntry(phone: Phone, registration: string, change: EntryInput) {
  await rowsOn(phone, registration).click();
  await phone.tap('Edit');
  await fillEntry(phone, change);
  await saveEntry(phone);
  await phone.tap('Back');
}

/** A browser has no pull to refresh, so this goes by Profile. */
export async function syncByHand(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tap(/^(Sync now|Retry)$/);
  await phone.openTab('Logbook');
}
