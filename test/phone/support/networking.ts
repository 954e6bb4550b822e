import { Buffer } from 'node:buffer';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { emit, listen, phone } from './phone';

const running = new Map();
let lastId = 0;

async function perform(id, url, request, responseType) {
  if (!phone.online) throw new Error('The Internet connection appears to be offline.');
  const response = await hardware.fetch(url, request);
  const body = Buffer.from(await response.arrayBuffer());
  emit('didReceiveNetworkResponse', [
    id,
    response.status,
    Object.fromEntries(response.headers),
    url,
  ]);
  emit('didReceiveNetworkData', [id, body.toString(responseType === 'base64' ? 'base64' : 'utf8')]);
}

/** The native half of React Native's XMLHttpRequest, which gets and gives bytes as base64. */
export default {
  addListener: listen,
  abortRequest: (id) => running.get(id)?.abort(),
  sendRequest(method, _name, url, headers, data, responseType, _incremental, _timeout, onId) {
    const id = ++lastId;
    const controller = new AbortController();
    const { string, base64 } = convertRequestBody(data) ?? {};
    const body = base64 ? Buffer.from(base64, 'base64') : string;
    if (body && !headers['content-type']) throw new Error('Android refuses a body with no type');
    running.set(id, controller);
    onId(id);
    perform(id, url, { method, headers, body, signal: controller.signal }, responseType)
      .catch(String)
      .then((failure) => {
        running.delete(id);
        emit('didCompleteNetworkResponse', [id, failure, false]);
      });
  },
};
