import { ADMIN_PASSWORD } from '../../server/src/admin/__tests__/adminClient';
import { expectAccessible } from './support/axe';
import { openEditor, picker } from './support/editor';
import { expect, test } from './support/fixtures';

test.use({ serverEnv: { ADMIN_PASSWORD } });

test("the operator's register reaches a signed-out phone, and corrects a fleet list", async ({
  browser,
  phone,
  server,
}) => {
  const desk = await browser.newPage({
    httpCredentials: { username: 'operator', password: ADMIN_PASSWORD },
  });
  await desk.goto(`${server.url}/admin/register`);
  const buffer = Buffer.from(
    'Reg,Type,Operator\nG-TEST,C172,A Flying Club\nG-VJAM,A359,\nG-VNEU,B789,VIR\n',
  );
  await desk
    .getByLabel('Register file')
    .setInputFiles({ name: 'club.csv', mimeType: 'text/csv', buffer });
  await desk.getByRole('button', { name: 'Preview register' }).click();
  await desk.getByLabel('Credit').fill('Kept by the flying club');
  await expectAccessible(desk, 'the preview');
  await desk.getByRole('button', { name: 'Use this register' }).click();
  await expect(desk.getByRole('status')).toContainText('Loaded.');

  await desk.getByRole('link', { name: 'Disagreements' }).click();
  await desk.getByRole('link', { name: 'Virgin Atlantic' }).click();
  await expectAccessible(desk, 'the disagreements');
  await desk.getByRole('button', { name: 'Add: G-VNEU' }).click();
  await expect(desk.getByRole('status')).toHaveText('Saved G-VNEU.');
  await desk.getByRole('link', { name: 'Remove…' }).first().click();
  await desk.getByRole('button', { name: /^Remove G-/ }).click();
  await expect(desk.getByRole('status')).toContainText('Removed G-');
  await desk.close();

  await phone.page.reload();
  await phone.skipSignIn();
  await phone.openTab('Profile');
  await phone.tap(/^About/);
  await expect(phone.text('Kept by the flying club')).toBeVisible();

  await phone.blockApi();
  await phone.page.goto('/');
  await openEditor(phone);
  await phone.field('Registration').fill('gtest');
  await expect(picker(phone, 'Type')).toHaveAccessibleName(/172/);
  await expect(picker(phone, 'Airline')).toHaveAccessibleName(/A Flying Club/);
});
