import { starterAirlines, starterFleet } from '@spotting/data/starterFleets';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer();

describe('fleet lists', () => {
  it('serves the 48 starter lists to anyone', async () => {
    const { body } = await server.get('/fleets');
    expect(body.airlines).toHaveLength(48);
    expect(body.airlines).toEqual(expect.arrayContaining(starterAirlines()));
    expect((await server.get('/fleets/BAW')).body).toEqual(starterFleet('BAW'));
  });

  it('has no list for another airline', async () => {
    expect(await server.get('/fleets/XXX')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});

describe('tracked fleets', () => {
  const change = (airlineId: string, tracked: boolean, day: number) => ({
    airlineId,
    tracked,
    updatedAt: `2026-01-0${day}T12:00:00+01:00`,
  });
  const send = async (user: any, ...changes: unknown[]) =>
    (await user.put('/tracked-fleets', { changes })).body.airlineIds;

  it('keeps them for a free account, whose fresh install erases nothing', async () => {
    const user = await server.signUp();
    await send(user, change('KLM', true, 1), change('BAW', true, 1));
    expect(await send(user)).toEqual(['BAW', 'KLM']);
    expect(await send(await server.signUp())).toEqual([]);
  });

  it('takes the latest change to each airline, whenever it arrives', async () => {
    const user = await server.signUp();
    expect(await send(user, change('BAW', false, 3), change('BAW', true, 2))).toEqual([]);
    expect(await send(user, change('BAW', true, 1), change('KLM', true, 1))).toEqual(['KLM']);
    expect(await send(user, change('BAW', true, 3))).toEqual(['BAW', 'KLM']);
  });

  it('refuses an unknown airline, storing nothing, and anyone signed out', async () => {
    const user = await server.signUp();
    const changes = [change('BAW', true, 1), change('XXX', true, 1)];
    expect((await user.put('/tracked-fleets', { changes })).status).toBe(400);
    expect(await send(user)).toEqual([]);
    expect((await server.put('/tracked-fleets', { changes: [] })).status).toBe(401);
  });
});
