import { createFleetIndex } from '@spotting/core/fleets/fleetIndex';
import type { AircraftLookup } from '@spotting/core/register/aircraftLookup';
import { layeredLookup } from '@spotting/core/register/layeredLookup';
import { openRegister } from '@spotting/core/register/openRegister';
import type { PackedRegister } from '@spotting/core/register/packedRegister';
import { builtInRegisters } from './builtInRegisters';
import { packedStarterFleets } from './starterFleets';

/** What a new phone knows, and a loaded register if one is given. For commands and tests. */
export const builtInLookup = (loaded?: PackedRegister): AircraftLookup =>
  layeredLookup({
    fleets: createFleetIndex(packedStarterFleets),
    loaded: loaded && openRegister(loaded, 'loaded'),
    builtIn: builtInRegisters(),
  });
