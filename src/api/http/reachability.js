import { isAxiosError } from 'axios';
import { isOffline, setOffline } from '../../store/connection';
import { useSession } from '../../store/session';
import { noConnection, refusal } from './errors';

const GATEWAY_FAILURES = [502, 503, 504];
const TOO_LARGE = { status: 413, data: { message: 'That is too large.' } };

/** A login portal also says 200, and a cut answer is not JSON. */
export const isFromOurApi = ({ headers, status, data }) =>
  Boolean(headers['cargo-tracker']) &&
  (status === 204 || typeof data === 'object') &&
  !GATEWAY_FAILURES.includes(status);

/** Once one call has gone unanswered, the next does not wait to find out. */
export function addressRequest(config) {
  if (isOffline() && !config.evenOffline) {
    throw noConnection();
  }
  config.baseURL = useSession.getState().serverAddress;
  return config;
}

function unanswered({ baseURL, mayStall } = {}) {
  if (!mayStall && baseURL === useSession.getState().serverAddress) {
    setOffline(true);
  }
  return noConnection();
}

export function judgeAnswer(response) {
  if (!isFromOurApi(response)) {
    // A proxy refuses a large upload in its own words; resending cannot help.
    throw response.status === TOO_LARGE.status
      ? refusal(TOO_LARGE)
      : unanswered(response.config);
  }
  if (response.status >= 400) {
    throw refusal(response);
  }
  return response;
}

export function judgeFailure(error) {
  throw isAxiosError(error) ? unanswered(error.config) : error;
}
