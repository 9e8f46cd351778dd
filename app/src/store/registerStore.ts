import type { AircraftLookup } from '@spotting/core/register/aircraftLookup';
import { layeredLookup } from '@spotting/core/register/layeredLookup';
import { openRegister, type Register } from '@spotting/core/register/openRegister';
import type { PackedRegister } from '@spotting/core/register/packedRegister';
import type { RegisterInfo } from '@spotting/core/wire/register';
import { create } from 'zustand';
import { registerApi } from '../api/register';
import { reportFailure } from '../services/diagnostics/reportFailure';
import {
  eraseKeptRegister,
  keepRegister,
  keepRegisterInfo,
  readKeptRegister,
} from '../services/register/keptRegister';
import { loadBuiltInRegisters } from '../services/register/loadBuiltInRegisters';
import { oneAtATime } from '../utils/oneAtATime';
import { nameOtherTypesWith } from '../utils/referenceNames';
import { currentFleetIndex } from './fleets/fleetStore';
import { api } from './sessionStore';

interface RegisterState {
  builtIn?: () => Register[];
  /** The operator's register. */
  loaded?: Register;
  loadedInfo?: RegisterInfo;
}

/** Changes when a register arrives, which is a moment after the start. */
export const useRegisters = create<RegisterState>(() => ({}));

function current(): AircraftLookup {
  const { builtIn, loaded } = useRegisters.getState();
  return layeredLookup({ fleets: currentFleetIndex(), loaded, builtIn: builtIn?.() });
}

/** This phone's fleet lists and then its registers, as they are at each call. */
export const aircraftLookup: AircraftLookup = {
  find: (key) => current().find(key),
  suggest: (typedKey, limit) => current().suggest(typedKey, limit),
  neighbours: (key, limit) => current().neighbours(key, limit),
  typeName: (code) => useRegisters.getState().loaded?.typeName(code),
};
nameOtherTypesWith(aircraftLookup.typeName);

const show = (loadedInfo: RegisterInfo, packed: PackedRegister) =>
  useRegisters.setState({ loadedInfo, loaded: openRegister(packed, 'loaded') });

/** Never rejects. A browser that could not fetch them tries again at the next call. */
export async function openBuiltInRegisters(): Promise<void> {
  if (useRegisters.getState().builtIn) return;
  try {
    useRegisters.setState({ builtIn: await loadBuiltInRegisters() });
  } catch (error) {
    reportFailure('loading the built-in register', error);
  }
}

let keptOpened: Promise<void> | undefined;

const openKeptRegister = () =>
  (keptOpened ??= readKeptRegister().then(
    (kept) => kept && show(kept.info, kept.packed),
    (error: unknown) => reportFailure('reading the register', error),
  ));

/** Resolves once the registers that this phone has are in use. Never rejects. */
export async function openRegisters(): Promise<void> {
  await Promise.all([openBuiltInRegisters(), openKeptRegister()]);
}

const inTurn = oneAtATime();

/** Follows the server's register. Until a new one is whole and stored, the old one stays in use. */
export const refreshRegisters = (): Promise<void> =>
  inTurn(async () => {
    await openRegisters();
    const held = useRegisters.getState().loadedInfo;
    const { offered, download } = registerApi(api);
    const { register } = await offered();
    if (register?.loadedAt === held?.loadedAt && register?.version === held?.version) return;

    if (!register) {
      await eraseKeptRegister();
      useRegisters.setState({ loaded: undefined, loadedInfo: undefined });
    } else if (register.version === held?.version) {
      await keepRegisterInfo(register);
      useRegisters.setState({ loadedInfo: register });
    } else {
      const packed = await download(register.version);
      await keepRegister(register, packed);
      show(register, packed);
    }
  });
