import type { Register } from '@spotting/core/register/openRegister';
import { builtInRegisters } from '@spotting/data/builtInRegisters';

/** They ship inside the phone's bundle, whose strings cost nothing until they are read. */
export const loadBuiltInRegisters = (): Promise<() => Register[]> =>
  Promise.resolve(builtInRegisters);
