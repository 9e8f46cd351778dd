import { expect } from '@playwright/test';
import type { Entry } from '@spotting/core/entry/entry';
import type { TestUser } from '../../../server/test/testClient';
import type { Phone } from './phone';

/** Pickers take what a user would type, and choose the first match. */
export interface EntryInput {
  registration?: string;
  kind?: 'Spotted' | 'Flown';
  airline?: string;
  type?: string;
  airport?: string;
  from?: string;
  to?: string;
  /** YYYY-MM-DD. */
  date?: string;
  /** HH:mm. */
  time?: string;
  flightNumber?: string;
  notes?: string;
}

type PickerLabel = 'Airline' | 'Type' | 'Airport' | 'From' | 'To';

/** A picker's button, whose name is its label and its value. */
export const picker = (phone: Phone, label: PickerLabel) => phone.button(new RegExp(`^${label}: `));

export const clockInput = ({ page }: Phone, label: 'Date' | 'Time') =>
  page.locator(`input[type=${label.toLowerCase()}]`);

export async function pick(phone: Phone, label: PickerLabel, query: string) {
  await picker(phone, label).click();
  const search = phone.page.getByRole('dialog').getByRole('searchbox');
  await search.fill(query);
  await search.press('Enter');
  await expect(search).toBeHidden();
}

/** Taps "+" on the Logbook. */
export async function openEditor(phone: Phone) {
  await phone.tap('Log an aircraft');
  await expect(phone.field('Registration')).toBeFocused();
}

/** Fills the open editor. */
export async function fillEntry(phone: Phone, entry: EntryInput) {
  if (entry.registration) await phone.field('Registration').fill(entry.registration);
  if (entry.kind) await phone.page.getByRole('radio', { name: entry.kind }).click();
  if (entry.airline) await pick(phone, 'Airline', entry.airline);
  if (entry.type) await pick(phone, 'Type', entry.type);
  if (entry.airport) await pick(phone, 'Airport', entry.airport);
  if (entry.from) await pick(phone, 'From', entry.from);
  if (entry.to) await pick(phone, 'To', entry.to);
  if (entry.date) await clockInput(phone, 'Date').fill(entry.date);
  if (entry.time) await clockInput(phone, 'Time').fill(entry.time);
  if (entry.flightNumber) await phone.field('Flight number').fill(entry.flightNumber);
  if (entry.notes) await phone.field('Notes').fill(entry.notes);
}

/** Saves, and waits until the editor has closed. */
export async function saveEntry(phone: Phone) {
  await phone.tap('Save');
  await expect(phone.field('Registration')).toBeHidden();
}

export async function addPhotos(phone: Phone, files: Record<string, Buffer>) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add photos');
  const named = Object.entries(files);
  await (
    await chooser
  ).setFiles(named.map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })));
}

/**
 * Logs one entry, from the Logbook and back to it. It is at Heathrow unless it names an airport or
 * an origin. A registration outside the fleet lists needs a `type`.
 */
export async function logEntry(phone: Phone, entry: EntryInput & { registration: string }) {
  await openEditor(phone);
  await fillEntry(phone, { airport: entry.from ? undefined : 'EGLL', ...entry });
  await saveEntry(phone);
}

/** Opens an entry's editor from the Logbook. */
export async function openEdit(phone: Phone, registration: string) {
  await phone.button(new RegExp(`^${registration}, `)).click();
  await phone.tap('Edit');
  await expect(phone.field('Registration')).toBeVisible();
}

/** A Pro account's entries that are not deleted, oldest first, as the server has them. */
export async function backedUp(user: TestUser): Promise<Entry[]> {
  const entries: Entry[] = (await user.get('/sync')).body.entries;
  return entries
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}
