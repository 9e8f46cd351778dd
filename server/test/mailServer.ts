import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It knows no mailbox called `unknown`. */
export async function startMailServer() {
  const received: { from: string; to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }: any, _session: unknown, done: any) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }: any, _session: unknown, done: any) =>
      done(address.startsWith('unknown@') ? new Error('No such mailbox') : undefined),
    async onData(stream: any, { envelope }: any, done: () => void) {
      const [from, to] = [envelope.mailFrom.address, envelope.rcptTo[0].address];
      received.push({ from, to, text: await text(stream) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  const mailTo = (address: string) => received.filter(({ to }) => to === address);
  return {
    env: { SMTP_URL: `smtp://logbook:secret@127.0.0.1:${port}`, MAIL_FROM: 'logbook@example.org' },
    mailTo,
    codesFor: (address: string) =>
      mailTo(address).flatMap((mail) => /code is (\d{8})/.exec(mail.text)?.[1] ?? []),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
