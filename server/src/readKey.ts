import { createPrivateKey } from 'node:crypto';
import { StartupError } from './startupError';

/** The private key in the setting called `name`. */
export function readKey(name: string, pem: string) {
  try {
    // A key copied from JSON, or kept on one line, has its line ends escaped.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    throw new StartupError(`${name}: must be a private key in PEM form.`);
  }
}
