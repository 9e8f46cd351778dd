import type { Register } from '@spotting/core/register/openRegister';

/** A script of its own, so that the first one stays small. The browser caches it like that one. */
export const loadBuiltInRegisters = async (): Promise<() => Register[]> =>
  (await import('@spotting/data/builtInRegisters')).builtInRegisters;
