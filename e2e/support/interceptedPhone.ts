import axios, { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { openLogbook, type LogbookHost } from '../../app/src/services/logbook/openLogbook';
import { sampleEntry } from '../../server/test/sampleEntries';
import { nodeHost } from './nodeHost';

export const http = axios.getAdapter('http');

export const answer = (config: any, status: number, headers = {}) =>
  Promise.reject(new AxiosError('', '', config, {}, { status, headers, data: '', config } as any));
export const noSignal = (config: any) => Promise.reject(new AxiosError('', 'ERR_NETWORK', config));

/** `network.intercept` may answer a request in the server's place. */
export async function interceptedPhone(
  url: string,
  account: { id: string; token: string },
  more: Partial<LogbookHost> = {},
) {
  const network = { calls: [] as string[], intercept: (() => undefined) as (config: any) => any };
  const adapter = (config: any) => {
    network.calls.push(`${config.method} ${config.url}`);
    return network.intercept(config) ?? http(config);
  };
  const connection = { baseUrl: url, adapter };
  const host = nodeHost(url, account, { connection, ...more });
  const launch = async () => {
    const open = await openLogbook(host, account.id);
    onTestFinished(open.close);
    const add = async (fields = {}, photo?: Buffer) => {
      const [id, photoIds] = [randomUUID(), photo ? [randomUUID()] : []];
      if (photo) await host.photoFiles.write(photoIds[0], 'full', new Uint8Array(photo));
      await open.writer.add([{ id, fields: sampleEntry(fields), photoIds }]);
      return open.logbook.get(id)!;
    };
    const sync = () => open.engine!.syncNow().then(open.syncStatus);
    return { ...open, add, sync, network, host };
  };
  return { ...(await launch()), relaunch: launch };
}
