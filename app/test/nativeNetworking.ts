import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

// Stands in for RCTNetworking, the native half of React Native's XMLHttpRequest, over real HTTP.
// Like the phones, it takes and gives bytes as base64, and does gzip itself, both ways.

export const radio = { isOn: true, requestsInFlight: 0 };

const events = new EventEmitter().setMaxListeners(0);
let requests = 0;

async function exchange(method: string, url: string, given: Record<string, string>, data: unknown) {
  if (!radio.isOn) throw new Error('The Internet connection appears to be offline.');
  const { string, base64 } = convertRequestBody(data) ?? {};
  const content = base64 === undefined ? string : Buffer.from(base64, 'base64');
  const headers: Record<string, string> = { ...given, 'accept-encoding': 'gzip' };
  // Android refuses this, where iOS would mend it.
  if (content !== undefined && !headers['content-type']) throw new Error('No content type.');
  const isToCompress = content !== undefined && headers['content-encoding'] === 'gzip';

  const sent = request(url, { method, headers, agent: false });
  const [reply] = await once(sent.end(isToCompress ? gzipSync(content) : content), 'response');
  const body = await buffer(reply);
  return { reply, body: reply.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body };
}

export default {
  addListener(name: string, listener: (details: unknown[]) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  abortRequest() {},
  sendRequest(...details: any[]) {
    const [method, , url, headers, data, responseType, , , onCreated] = details;
    const id = ++requests;
    onCreated(id);
    // Through a timer, so that a test with fake timers decides when the app hears of it.
    const tell = (name: string, ...rest: unknown[]) =>
      setTimeout(() => events.emit(name, [id, ...rest]));
    radio.requestsInFlight++;
    exchange(method, url, headers, data)
      .finally(() => radio.requestsInFlight--)
      .then(
        ({ reply, body }) => {
          tell('didReceiveNetworkResponse', reply.statusCode, reply.headers, url);
          tell('didReceiveNetworkData', body.toString(responseType === 'text' ? 'utf8' : 'base64'));
          tell('didCompleteNetworkResponse', null, false);
        },
        (error) => tell('didCompleteNetworkResponse', error.message, false),
      );
  },
};
