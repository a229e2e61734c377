// What can become of a request between a phone and the real server.
import axios, { AxiosError, AxiosHeaders } from 'axios';

const overHttp = axios.getAdapter('xhr');

const reachServer = ({ config }) =>
  overHttp({ ...config, signal: undefined, onUploadProgress: undefined });

const cut = ({ config }) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

const answer =
  (status, data, headers) =>
  async ({ config }) => ({
    status,
    data,
    config,
    headers: new AxiosHeaders(headers),
  });

const refusal = status =>
  answer(status, '{"code":"simulated","message":"Simulated."}', {
    'Cargo-Tracker': '1',
  });

const FATES = {
  answered: reachServer,
  dropped: cut,
  answerLost: call => reachServer(call).then(() => cut(call)),
  answerCutShort: async call => ({
    ...(await reachServer(call)),
    data: '{"id',
  }),
  portal: answer(200, '<html>Welcome to the guest Wi-Fi</html>'),
  badGateway: answer(502, '<html>Bad Gateway</html>'),
  serverError: refusal(500),
  tooOften: refusal(429),
  tokenExpired: call => (call.config.open ? reachServer : refusal(401))(call),
};

export const BAD_DAY = {
  answered: 80,
  dropped: 2,
  answerLost: 4,
  answerCutShort: 1,
  portal: 1,
  badGateway: 1,
  serverError: 4,
  tooOften: 1,
  tokenExpired: 4,
};

export async function decide(call, fate) {
  const outcome = (async () => FATES[fate](call))();
  await outcome.catch(() => {});
  if (!call.orphaned) {
    outcome.then(call.resolve, call.reject);
  }
}
