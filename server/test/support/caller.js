import assert from 'node:assert/strict';

function formOf({ file, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, value);
    }
  }
  if (file) {
    form.append('file', new Blob([file]), 'picture');
  }
  return form;
}

// Calls the API as the holder of `accessToken`, or as no one. Every method
// answers { status, body, headers, bytes }.
export function callerOf(currentApp, accessToken) {
  async function send(method, url, { headers, ...options }) {
    const authorization = accessToken && {
      authorization: `Bearer ${accessToken}`,
    };
    const response = await currentApp().inject({
      method,
      url,
      headers: { ...authorization, ...headers },
      ...options,
    });
    const isJson = /json/.test(response.headers['content-type']);
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }
  const write = method => (url, payload, headers) =>
    send(method, url, { payload, headers });
  return {
    get: (url, query, headers) => send('GET', url, { query, headers }),
    post: write('POST'),
    patch: write('PATCH'),
    delete: write('DELETE'),
    upload: (url, fields, headers) =>
      write('POST')(url, formOf(fields), headers),
  };
}

// The body of an answer that must be a success.
export async function ok(answer) {
  const { status, body } = await answer;
  assert.ok(status < 300, `${status}: ${JSON.stringify(body)}`);
  return body;
}

// The body of an answer that must be this refusal.
export async function refused(answer, expectedStatus, code) {
  const { status, body } = await answer;
  assert.equal(status, expectedStatus, JSON.stringify(body));
  assert.ok(body.message);
  if (code) {
    assert.equal(body.code, code);
  }
  return body;
}
