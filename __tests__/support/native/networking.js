// The native half of React Native's XMLHttpRequest, making real requests to this machine only.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { clearTimeout, setTimeout } from 'node:timers';
import { fileURLToPath, URL } from 'node:url';
import { onAndroid, state } from './state';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const events = new EventEmitter().setMaxListeners(0);
const inFlight = new Map();
let lastId = 0;

function partBytes({ uri, string, headers }) {
  if (uri && onAndroid() && !headers['content-type']) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
  if (!uri && string === undefined) {
    throw new Error('Unrecognized FormData part.');
  }
  return uri ? fs.readFileSync(fileURLToPath(uri)) : string;
}

function encodeBody(data, contentType) {
  if (!data?.getParts) {
    return { bytes: Buffer.from(data ?? ''), contentType };
  }
  if (onAndroid() && contentType && !contentType.startsWith('multipart/')) {
    throw new Error(`multipart != ${contentType}`);
  }
  const boundary = randomUUID();
  const pieces = data
    .getParts()
    .flatMap(part => [
      `--${boundary}\r\n`,
      ...Object.entries(part.headers).map(
        ([name, value]) => `${name}: ${value}\r\n`,
      ),
      '\r\n',
      partBytes(part),
      '\r\n',
    ]);
  return {
    bytes: Buffer.concat(
      [...pieces, `--${boundary}--\r\n`].map(piece => Buffer.from(piece)),
    ),
    contentType: `multipart/form-data; boundary=${boundary}`,
  };
}

function open(method, url, headers, data) {
  const { hostname } = new URL(url);
  if (!LOOPBACK.includes(hostname)) {
    state.outsideHostsAsked.push(hostname);
    throw new Error(`Unable to resolve host "${hostname}"`);
  }
  if (state.connected === false) {
    throw new Error('The network is unreachable.');
  }
  const { bytes, contentType } = encodeBody(data, headers['content-type']);
  const request = http.request(url, {
    method,
    agent: false,
    headers: {
      ...headers,
      ...(contentType && { 'content-type': contentType }),
    },
  });
  return { request, bytes };
}

function send(id, { method, url, headers, data, responseType, timeout }) {
  const emit = (event, ...details) =>
    inFlight.has(id) && events.emit(event, [id, ...details]);
  function finish(error, timedOut = false) {
    emit('didCompleteNetworkResponse', error, timedOut);
    networking.abortRequest(id);
  }

  try {
    const { request, bytes } = open(method, url, headers, data);
    // Android reports a timeout as an ordinary network failure.
    const timer =
      timeout > 0 && setTimeout(() => finish('timeout', !onAndroid()), timeout);
    inFlight.set(id, { request, timer });
    request.on('error', error => finish(error.message || error.code));
    request.on('response', response => {
      const chunks = [];
      emit(
        'didReceiveNetworkResponse',
        response.statusCode,
        response.headers,
        url,
      );
      response.on('data', chunk => chunks.push(chunk));
      response.on('error', error => finish(error.message));
      response.on('end', () => {
        emit(
          'didReceiveNetworkData',
          Buffer.concat(chunks).toString(
            responseType === 'base64' ? 'base64' : 'utf8',
          ),
        );
        finish(null);
      });
    });
    request.end(bytes, () =>
      emit('didSendNetworkData', bytes.length, bytes.length),
    );
  } catch (error) {
    // A missing file ends here too, and so looks like being offline.
    finish(error.message);
  }
}

export const networking = {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  sendRequest(
    method,
    _name,
    url,
    headers,
    data,
    responseType,
    _incremental,
    timeout,
    onCreated,
  ) {
    const id = ++lastId;
    inFlight.set(id, {});
    onCreated(id);
    Promise.resolve().then(
      () =>
        inFlight.has(id) &&
        send(id, { method, url, headers, data, responseType, timeout }),
    );
  },
  abortRequest(id) {
    const { request, timer } = inFlight.get(id) ?? {};
    inFlight.delete(id);
    clearTimeout(timer);
    request?.destroy();
  },
};

/** Cuts every request without a word to the app, as when the app is killed. */
export const dropRequests = () =>
  [...inFlight.keys()].forEach(networking.abortRequest);
