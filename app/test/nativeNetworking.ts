import { File } from 'expo-file-system';
import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

// Stands in for RCTNetworking, the native half of React Native's XMLHttpRequest, over real HTTP.
// Like the phones, it reads a form's files by their address, asks for gzip and sends bytes as base64.

export const radio = { isOn: true };

const BOUNDARY = 'fence';
const events = new EventEmitter().setMaxListeners(0);
let requests = 0;

function multipart(parts: { headers: object; string?: string; uri?: string }[]): Buffer {
  const pieces = parts.flatMap(({ headers, string, uri }) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    string ?? new File(uri!).bytesSync(),
    '\r\n',
  ]);
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece: any) => Buffer.from(piece)));
}

async function exchange(method: string, url: string, given: Record<string, string>, data: unknown) {
  if (!radio.isOn) throw new Error('The Internet connection appears to be offline.');
  const { string, formData } = convertRequestBody(data) ?? {};
  const headers: Record<string, string> = { ...given, 'accept-encoding': 'gzip' };
  // Android refuses both of these, where iOS would mend them.
  if (string !== undefined && !headers['content-type']) throw new Error('No content type.');
  if (formData && headers['content-type']) throw new Error('A form has its own content type.');
  if (formData) headers['content-type'] = `multipart/form-data; boundary=${BOUNDARY}`;

  const sent = request(url, { method, headers, agent: false });
  const [reply] = await once(sent.end(formData ? multipart(formData) : string), 'response');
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
    exchange(method, url, headers, data).then(
      ({ reply, body }) => {
        tell('didReceiveNetworkResponse', reply.statusCode, reply.headers, url);
        tell('didReceiveNetworkData', body.toString(responseType === 'text' ? 'utf8' : 'base64'));
        tell('didCompleteNetworkResponse', null, false);
      },
      (error) => tell('didCompleteNetworkResponse', error.message, false),
    );
  },
};
