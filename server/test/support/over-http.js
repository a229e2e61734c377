import { callerOf, ok } from './caller.js';

// Lets a caller reach a server process as it would an app in this one.
const remote = origin => ({
  async inject({ method, url, query, headers, payload }) {
    const isJson = payload && !(payload instanceof FormData);
    const search = query ? `?${new URLSearchParams(query)}` : '';
    const response = await fetch(origin + url + search, {
      method,
      headers: {
        ...headers,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      body: rawPayload.toString(),
      json: () => JSON.parse(rawPayload),
      rawPayload,
    };
  },
});

// A caller whose requests go to each of the servers in turn.
export function callerOver(servers, accessToken) {
  let turn = 0;
  return callerOf(
    () => remote(servers[turn++ % servers.length].url),
    accessToken,
  );
}

export async function signInOver(server, email, password) {
  const { accessToken } = await ok(
    callerOver([server]).post('/auth/login', { email, password }),
  );
  return callerOver([server], accessToken);
}
