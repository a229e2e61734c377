import { post } from './client';
import { refetchShown } from './freshness';
import { paths } from './paths';

/** Never queued: the agent has to know that the warehouse got it in time. */
export async function giveInstruction(instruction) {
  try {
    return await post(paths.instructions(), instruction);
  } finally {
    refetchShown();
  }
}
