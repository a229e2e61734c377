import { newId } from '../device/ids';
import { clearDraft, readDraft, writeDraft } from '../store/drafts';
import { request } from './http/client';
import { refetchShown } from './cache/freshness';
import { paths } from './http/paths';

/** The same instruction keeps its key until it is accepted, also past a restart. */
async function keyFor(draft, instruction) {
  const content = JSON.stringify(instruction, Object.keys(instruction).sort());
  const last = readDraft(draft);
  const key = last?.content === content ? last.key : newId();
  // A full phone still holds the key in memory, and can still send.
  await writeDraft(draft, { content, key }).catch(() => {});
  return key;
}

/** Never queued: the agent has to know that the warehouse got it in time. */
export async function giveInstruction(instruction) {
  const draft = `instruction-sent-${instruction.receiptId}`;
  try {
    const given = await request({
      method: 'post',
      url: paths.instructions(),
      data: instruction,
      headers: { 'Idempotency-Key': await keyFor(draft, instruction) },
    });
    await clearDraft(draft);
    return given;
  } finally {
    refetchShown();
  }
}
