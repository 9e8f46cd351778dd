import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** SMTP, which production requires, or else the terminal. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): SendMail {
  if (SMTP_URL) {
    const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
    return (mail) => transport.sendMail(mail);
  }
  return async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}
