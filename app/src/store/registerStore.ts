import type { AircraftLookup } from '@spotting/core/register/aircraftLookup';
import { layeredLookup } from '@spotting/core/register/layeredLookup';
import type { Register } from '@spotting/core/register/openRegister';
import { create } from 'zustand';
import { loadBuiltInRegisters } from '../services/register/loadBuiltInRegisters';
import { currentFleetIndex } from './fleetStore';

interface RegisterState {
  builtIn?: () => Register[];
  loaded?: Register;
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

/** Resolves once the registers that this phone has are in use. Never rejects. */
export async function openRegisters(): Promise<void> {
  if (useRegisters.getState().builtIn) return;
  await loadBuiltInRegisters().then(
    (builtIn) => useRegisters.setState({ builtIn }),
    () => undefined,
  );
}
