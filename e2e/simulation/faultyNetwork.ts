import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { SeededRandom } from '../support/seededRandom';

const http = axios.getAdapter('http');

const CANNED = {
  portal: { status: 200, data: '<html>Accept the terms to continue</html>', headers: {} },
  'portal-401': { status: 401, data: '<html>Sign in to the Wi-Fi</html>', headers: {} },
  'empty-json': { status: 200, data: '{}', headers: {} },
  outage: { status: 503, data: '', headers: {} },
  throttled: { status: 429, data: '', headers: { 'retry-after': '90' } },
};
const FAULTS = ['lost-request', 'lost-reply', 'lost-reply', 'repeat', 'echo-later'].concat(
  Object.keys(CANNED),
);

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

      if (this.random.chance(0.5)) await this.interrupt();
      if (fault === 'lost-request') throw lost();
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
    if (this.photosDown && config.url === '/photos') return 'outage';
    return this.random.chance(this.faultRate) ? this.random.pick(FAULTS) : undefined;
  }

  private async interrupt() {
    const action = this.meanwhile;
    this.meanwhile = undefined;
    await action?.();
  }
}

function cannedReply(config: InternalAxiosRequestConfig, canned: any) {
  const response = { ...canned, statusText: '', config };
  if (config.responseType === 'arraybuffer') response.data = Buffer.from(canned.data);
  if (canned.status === 200) return response;
  throw new AxiosError(`Status ${canned.status}`, 'ERR_BAD_RESPONSE', config, {}, response);
}
