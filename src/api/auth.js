import { readSecret } from '../device/keychain';
import { beginSession, endSession } from '../store/session';
import { post, postOpenly } from './http/client';
import { paths } from './http/paths';

export const signIn = async credentials =>
  beginSession(await postOpenly(paths.auth('login'), credentials));

/** Signs out at once. The server revokes the token too, if it can be reached. */
export async function signOut() {
  const refreshToken = await readSecret().catch(() => null);
  await endSession();
  postOpenly(paths.auth('logout'), { refreshToken }).catch(() => {});
}

export const askForPasswordReset = ({ email }) =>
  postOpenly(paths.auth('forgot'), { email });

export const changePassword = passwords =>
  post(paths.auth('password'), passwords);
