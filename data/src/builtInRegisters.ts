import { openRegister, type Register } from '@spotting/core/register/openRegister';
import faaRegister from '../tables/faaRegister.json';
import seriesRegister from '../tables/seriesRegister.json';

let opened: Register[] | undefined;

/** Opened when first asked for. The app imports this only through `loadBuiltInRegisters`. */
export const builtInRegisters = (): Register[] =>
  (opened ??= [
    openRegister(seriesRegister, 'model-compiled'),
    openRegister(faaRegister, 'faa-register'),
  ]);
