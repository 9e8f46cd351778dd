import type * as OnPhones from './providers';

// Neither library runs in a browser, where e-mail is the only sign-in.
export const availableProviders: typeof OnPhones.availableProviders = async () => [];
export const requestSignIn: typeof OnPhones.requestSignIn = async () => undefined;
