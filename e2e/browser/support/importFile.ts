import type { Phone } from './phone';

/** Picks a CSV file on the Import screen. */
export async function chooseFile(phone: Phone, content: string | Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^Choose (a|another) file$/);
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer });
}
