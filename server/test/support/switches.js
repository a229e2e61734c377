import { setTimeout as sleep } from 'node:timers/promises';
import { API_HEADERS } from '../../http/headers.js';
import {
  changedMeanwhile,
  notSignedIn,
  serverFault,
} from '../../http/refusals/general.js';

function refuse(response, { status, body }) {
  response.writeHead(status, {
    ...API_HEADERS,
    'content-type': 'application/json',
  });
  response.end(JSON.stringify(body));
}

function page(response, status, words) {
  response.writeHead(status, { 'content-type': 'text/html' });
  response.end(`<!doctype html><p>${words}</p>`);
}

async function conflict(request, response, app) {
  const record = request.url.split('/').slice(0, 3).join('/');
  const headers = { authorization: request.headers.authorization };
  const current = (await app.inject({ url: record, headers })).json();
  refuse(response, changedMeanwhile('This changed meanwhile.', current));
}

function loseAnswer(request, response, app) {
  response.write = () => true;
  response.end = () => request.socket.destroy();
  app.routing(request, response);
}

// In order of precedence. `on` limits a fault to the requests it can happen to.
const FAULTS = {
  offline: { act: request => request.socket.destroy() },
  portal: {
    act: (request, response) => page(response, 200, 'Sign in to the Wi-Fi'),
  },
  badGateway: {
    act: (request, response) => page(response, 502, 'Bad gateway'),
  },
  serverError: { act: (request, response) => refuse(response, serverFault()) },
  unauthorized: {
    on: /^\w+ \/(?!auth\/(login|refresh|logout|forgot)|health)/,
    act: (request, response) => refuse(response, notSignedIn()),
  },
  refuseRefresh: {
    on: /^POST \/auth\/refresh/,
    act: (request, response) => refuse(response, notSignedIn()),
  },
  conflict: { on: /^POST \/receipts\/[^/]+\/transition/, act: conflict },
  loseAnswer: { on: /^(POST|PATCH|DELETE) /, act: loseAnswer },
};

const PAGES = /^GET \/(app|docs)\b/;

// A fault's switch is true (until switched off) or a number (that many more
// requests). `latency` is in milliseconds. `only` is a pattern for
// "METHOD /path" that narrows them all.
export function createSwitchboard(app) {
  let switches = {};

  async function route(request, response) {
    const line = `${request.method} ${request.url}`;
    if (PAGES.test(line) || !new RegExp(switches.only ?? '').test(line)) {
      return app.routing(request, response);
    }
    if (switches.latency) {
      await sleep(switches.latency, null, { ref: false });
    }
    const name = Object.keys(FAULTS).find(
      fault => switches[fault] && (FAULTS[fault].on?.test(line) ?? true),
    );
    if (!name) {
      return app.routing(request, response);
    }
    if (switches[name] !== true) {
      switches[name] -= 1;
    }
    return FAULTS[name].act(request, response, app);
  }

  return {
    route,
    set(changes) {
      const known = [...Object.keys(FAULTS), 'latency', 'only'];
      const stray = Object.keys(changes).find(name => !known.includes(name));
      if (stray) {
        throw new Error(`There is no switch named ${stray}.`);
      }
      switches = { ...switches, ...changes };
    },
    reset() {
      switches = {};
    },
  };
}
