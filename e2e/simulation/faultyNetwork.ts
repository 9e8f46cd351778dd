import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { once } from 'node:events';
import { request } from 'node:http';
import type { SeededRandom } from '../support/seededRandom';

const http = axios.getAdapter('http');

const CANNED = {
  portal: { status: 200, data: '<html>Accept the terms to continue</html>', headers: {} },
  'portal-401': { status: 401, data: '<html>Sign in to the Wi-Fi</html>', headers: {} },
  'empty-json': { status: 200, data: '{}', headers: {} },
  'proxy-413': { status: 413, data: '<html>Request Entity Too Large</html>', headers: {} },
  outage: { status: 503, data: '', headers: {} },
  throttled: { status: 429, data: '', headers: { 'retry-after': '90' } },
};
const FAULTS = [
  'lost-request',
  'lost-reply',
  'lost-reply',
  'repeat',
  'echo-later',
  'cut',
  'cut',
  ...Object.keys(CANNED),
];

const isPhotoPart = (config: InternalAxiosRequestConfig) => config.url?.endsWith('/parts');

/** Between one phone and the real server. */
export class FaultyNetwork {
  faultRate = 0;
  /** Fails photo uploads only, so that entries get through without their photos. */
  photosDown = false;
  behindPortal = false;
  /** Runs once, while the next request is on its way there or back. */
  meanwhile?: () => Promise<void>;
  /** Runs each time the server has answered. */
  afterEach?: () => Promise<void>;
  private readonly echoes: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly random: SeededRandom,
    private readonly log: (event: string) => void,
  ) {}

  adapter(isAlive: () => boolean): AxiosAdapter {
    return async (config) => {
      const lost = () => new AxiosError('Network Error', 'ERR_NETWORK', config);
      if (!isAlive()) throw lost();
      const fault = this.chooseFault(config);
      this.log(`  ${config.method} ${config.url?.slice(0, 7)} ${fault ?? ''}`);
      if (config.params?.limit) config.params.limit = this.random.pick([2, 5, 100, 100]);
      // The photos here are tiny, so this is what makes their uploads take several parts.
      if (isPhotoPart(config) && this.random.chance(0.5)) {
        config.data = config.data.slice(0, 1 + this.random.below(config.data.byteLength));
      }

      if (this.random.chance(0.5)) await this.interrupt();
      if (fault === 'cut') await sendPartWay(config, this.random.next());
      if (fault === 'lost-request' || fault === 'cut') throw lost();
      if (fault && fault in CANNED) return cannedReply(config, CANNED[fault]);
      if (fault === 'echo-later') this.echoes.push(config);
      if (fault === 'repeat') await Promise.allSettled([http(config)]);

      const reply = http(config);
      await Promise.allSettled([reply]);
      await this.interrupt();
      await this.afterEach?.();
      if (fault === 'lost-reply' || !isAlive()) throw lost();
      return reply;
    };
  }

  /** Delivers old requests a second time, long after their sender has moved on. */
  async deliverEchoes() {
    for (const config of this.echoes.splice(0)) await Promise.allSettled([http(config)]);
  }

  private chooseFault(config: InternalAxiosRequestConfig) {
    if (this.behindPortal) return 'portal';
    if (this.photosDown && isPhotoPart(config)) return 'outage';
    return this.random.chance(this.faultRate) ? this.random.pick(FAULTS) : undefined;
  }

  private async interrupt() {
    const action = this.meanwhile;
    this.meanwhile = undefined;
    await action?.();
  }
}

/** Sends the headers and `share` of the body, and then drops the connection. */
async function sendPartWay(config: InternalAxiosRequestConfig, share: number) {
  if (!config.data) return;
  const body = Buffer.from(config.data);
  const headers = { ...config.headers.toJSON(true), 'content-length': body.length } as any;
  const sent = request(axios.getUri(config), { method: config.method, headers, agent: false });
  const ended = once(sent, 'close').catch(() => undefined);
  sent.write(body.subarray(0, Math.floor(body.length * share)), () => sent.destroy());
  await ended;
}

function cannedReply(config: InternalAxiosRequestConfig, canned: any) {
  const response = { ...canned, statusText: '', config };
  if (config.responseType === 'arraybuffer') response.data = Buffer.from(canned.data);
  if (canned.status === 200) return response;
  throw new AxiosError(`Status ${canned.status}`, 'ERR_BAD_RESPONSE', config, {}, response);
}
