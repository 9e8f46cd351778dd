import { logEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const rows = (phone: Phone, registration: string) => phone.button(new RegExp(`^${registration}`));

test('a free user logs "g-euoa" as spotted, and it is listed and kept under GEUOA', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.signUp());
  await logEntry(phone, { registration: 'g-euoa', kind: 'Spotted' });
  await expect(rows(phone, 'G-EUOA')).toBeVisible();
});
