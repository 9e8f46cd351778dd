import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

const KEY = 'a key for tests';

/** The source's own form of a time, at an airport two hours east of UTC. */
export function sourceTime(instant: number) {
  const digits = (at: number) => new Date(at).toISOString().slice(0, 16).replace('T', ' ');
  return { utc: `${digits(instant)}Z`, local: `${digits(instant + 7_200_000)}+02:00` };
}

interface Failure {
  /** 0 cuts the connection with no answer. */
  status: number;
  type?: string;
  body?: string;
}

interface Listing {
  side: 'departures' | 'arrivals';
  at: number;
  row: unknown;
}

/** A row as the source gives it `withLeg`: the asked airport's own side has no `airport`. */
export function listing(side: Listing['side'], minutesAhead: number, changes = {}): Listing {
  const at = Date.now() + minutesAhead * 60_000;
  const here = { scheduledTime: sourceTime(at), quality: ['Basic'] };
  const there = { airport: { icao: 'EIDW', iata: 'DUB', name: 'Dublin' }, quality: [] };
  const row = {
    number: `FR ${1000 + minutesAhead}`,
    status: 'Expected',
    codeshareStatus: 'IsOperator',
    isCargo: false,
    airline: { name: 'Ryanair', iata: 'FR', icao: 'RYR' },
    aircraft: { model: 'Boeing 737-800 (winglets)' },
    departure: side === 'departures' ? here : there,
    arrival: side === 'departures' ? there : here,
    ...changes,
  };
  return { side, at, row };
}

/** A stand-in for AeroDataBox's airport board, on loopback, written from its published schema. */
export async function startFlightSource() {
  const state = {
    listings: [] as Listing[],
    calls: [] as { icao: string; at: number; headers: IncomingHttpHeaders }[],
    delayMs: 0,
    failure: undefined as Failure | undefined,
  };

  function answer(url: URL, headers: IncomingHttpHeaders): Failure {
    const json = (status: number, body: object) => ({ status, body: JSON.stringify(body) });
    const keys = ['x-api-key', 'x-rapidapi-key', 'x-api-market-key'].map((name) => headers[name]);
    const minutes = (name: string) => Number(url.searchParams.get(name));
    if (!keys.includes(KEY)) return json(401, { message: 'Bad key.' });
    if (state.failure) return state.failure;
    if (minutes('durationMinutes') > 720) return json(400, { message: 'Over 12 hours.' });

    const from = Date.now() + minutes('offsetMinutes') * 60_000;
    const to = from + minutes('durationMinutes') * 60_000;
    const body: Record<string, unknown[]> = {};
    for (const { side, at, row } of state.listings) {
      if (at >= from && at <= to) (body[side] ??= []).push(row);
    }
    return Object.keys(body).length > 0 ? json(200, body) : { status: 204 };
  }

  const server = createServer(({ url: path = '', headers }, response) => {
    const url = new URL(path, 'http://127.0.0.1');
    const icao = /^\/flights\/airports\/icao\/(\w{4})$/.exec(url.pathname)?.[1];
    if (!icao) return void response.writeHead(404).end();
    state.calls.push({ icao, at: Date.now(), headers });
    const { status, type = 'application/json', body } = answer(url, headers);
    if (status === 0) return void response.destroy();
    const redirect = status === 302 ? { location: path } : {};
    setTimeout(
      () => response.writeHead(status, { 'content-type': type, ...redirect }).end(body),
      state.delayMs,
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    env: {
      AERODATABOX_KEY: KEY,
      AERODATABOX_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      LIVE_CALLS_PER_SECOND: '100',
      LOG_LEVEL: 'error',
    },
    reset: () => Object.assign(state, { listings: [], calls: [], delayMs: 0, failure: undefined }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
