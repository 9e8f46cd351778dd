import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** SMTP when it is set, the terminal in local mode, and otherwise no way to send mail. */
export function createMailer({ SMTP_URL, MAIL_FROM, mode }: Settings): SendMail | undefined {
  if (SMTP_URL) {
    const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
    return (mail) => transport.sendMail(mail);
  }
  if (mode === 'production') return undefined;
  return async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}
