import { test } from 'vitest';
import { useTestServer } from '../../server/test/useTestServer';
import { runScenario } from './scenario';
import { clock, World } from './world';

// A longer run: SIMULATION_SEEDS=2000 npx vitest run e2e/simulation
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 40);

const server = await useTestServer({ overrides: { now: () => new Date(clock.now) } });

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.for(seeds)('three phones survive the faults of seed %i', async (seed, { onTestFailed }) => {
  const world = new World(server, seed);
  onTestFailed(() => console.log(world.events.join('\n')));
  await runScenario(world);
});
