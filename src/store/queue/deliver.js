import { request } from '../../api/http/client';
import { upload } from '../../api/http/upload';
import { removeFile } from '../../device/files';
import { keepUploaded } from '../pictures';
import { currentUser } from '../session';
import { addAlias, serverId } from './aliases';
import { changeAction, removeActions, useQueue } from './state';

const MOST_SERVER_ERRORS = 5;
const ACCEPTED_KEPT = 200;
const WORTH_RETRYING = [401, 408, 429];

export const filesOf = action =>
  action.requests.flatMap(({ file }) => (file ? [file.name] : []));

const isPhoto = action =>
  action.lane === 'photos' && filesOf(action).length > 0;

function showProgress(id, progress) {
  const { [id]: _, ...others } = useQueue.getState().sending;
  useQueue.setState({
    sending: progress === null ? others : { ...others, [id]: progress },
  });
}

/** Sends the action's requests in order, and gives the last one's answer. */
async function send(action) {
  let answer;
  for (const { key, ...call } of action.requests) {
    const config = {
      ...call,
      userId: action.author.id,
      headers: { 'Idempotency-Key': key, 'Happened-At': action.at },
      // One slow photo does not mean that small requests would fail too.
      mayStall: action.lane === 'photos',
      onProgress: progress => showProgress(action.id, progress),
    };
    answer = await (call.file ? upload : request)(config);
  }
  return answer;
}

async function accept(action, answer) {
  const made = action.effects.find(effect => effect.creates)?.before.id;
  if (action.mayExist && answer.id !== made) {
    await addAlias(action, made, answer.id);
  }
  const effects = action.effects.map(effect =>
    serverId(effect.before.id) === answer?.id
      ? {
          ...effect,
          before: { ...effect.before, id: answer.id },
          set: { ...effect.set, ...answer },
        }
      : effect,
  );
  const accepted = [
    ...useQueue.getState().accepted.slice(1 - ACCEPTED_KEPT),
    { ...action, effects, answer, acceptedAt: Date.now() },
  ];
  await removeActions([action], { accepted });
  if (isPhoto(action) && action.author.id === currentUser()?.id) {
    // Without this copy the picture is downloaded like any other.
    await keepUploaded(answer.id, filesOf(action)[0]).catch(() => {});
  }
  await Promise.all(filesOf(action).map(removeFile));
}

const park = (action, { message, status, code, fields, current }) =>
  changeAction(action.id, {
    refusal: { message, status, code, fields, current },
  });

/** Tries an action once. It throws when the same action should be tried later. */
export async function deliver(action) {
  showProgress(action.id, 0);
  try {
    if (isPhoto(action) && !action.tried) {
      // From here on the server may have it. A full phone still uploads.
      await changeAction(action.id, { tried: true }).catch(() => {});
    }
    await accept(action, await send(action));
  } catch (error) {
    if (action.mayBeGone && error.status === 404) {
      await accept(action);
      return;
    }
    if (!error.status || WORTH_RETRYING.includes(error.status)) {
      throw error;
    }
    const serverErrors = (action.serverErrors ?? 0) + 1;
    if (error.status >= 500 && serverErrors < MOST_SERVER_ERRORS) {
      await changeAction(action.id, { serverErrors });
      throw error;
    }
    await park(action, error);
  } finally {
    showProgress(action.id, null);
  }
}
