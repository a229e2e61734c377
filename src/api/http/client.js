import axios from 'axios';
import { readSecret } from '../../device/keychain';
import {
  currentUser,
  endSession,
  renewSession,
  useSession,
} from '../../store/session';
import { signedOut } from './errors';
import { paths } from './paths';
import {
  addressRequest,
  isFromOurApi,
  judgeAnswer,
  judgeFailure,
} from './reachability';

export const TIMEOUT_MS = 15_000;

const REFUSED = [400, 401, 403];

const client = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

/**
 * Gives the answer's body or throws an ApiError. The call is made as `userId`,
 * never as whoever signs in after them; `open` calls need no sign-in.
 */
export const request = async config =>
  (await client.request({ userId: currentUser()?.id, ...config })).data;

export const get = (url, params) => request({ url, params });

/** For writes that carry or return a password. All others use the queue. */
export const post = (url, data) => request({ method: 'post', url, data });

export const postOpenly = (url, data) =>
  request({ method: 'post', url, data, open: true });

/** Only a refusal signs the user out. A timeout or a 5xx can be tried again. */
async function refresh(userId) {
  try {
    const refreshToken = await readSecret();
    if (!refreshToken) {
      throw signedOut();
    }
    await renewSession(
      await postOpenly(paths.auth('refresh'), { refreshToken }),
    );
  } catch (error) {
    if (!REFUSED.includes(error.status)) {
      throw error;
    }
    if (currentUser()?.id === userId) {
      await endSession();
    }
    throw signedOut();
  }
}

function accessTokenOf(userId) {
  const { user, accessToken } = useSession.getState();
  if (!user || user.id !== userId) {
    throw signedOut();
  }
  return accessToken;
}

let refreshing = null;

async function addToken(config) {
  if (config.open) {
    return config;
  }
  const held = accessTokenOf(config.userId);
  if (!held || held === config.refusedToken) {
    refreshing ??= refresh(config.userId).finally(() => {
      refreshing = null;
    });
    await refreshing;
  }
  config.token = accessTokenOf(config.userId);
  config.headers.Authorization = `Bearer ${config.token}`;
  return config;
}

function refreshOnce(response) {
  const { status, config } = response;
  const expired =
    status === 401 &&
    isFromOurApi(response) &&
    config.token &&
    !config.refusedToken;
  return expired
    ? client.request({ ...config, refusedToken: config.token })
    : response;
}

// Axios runs request interceptors last to first.
client.interceptors.request.use(addToken);
client.interceptors.request.use(addressRequest);
client.interceptors.response.use(refreshOnce);
client.interceptors.response.use(judgeAnswer, judgeFailure);
