// One tour of the sample warehouse's screens, for the accessibility test, the
// guides' pictures and the benchmark. walk.js says what a stop is.
import { SAMPLE_ADMIN } from '../../server/demo/accounts.js';
import { agent } from './agent.js';
import { dock } from './dock.js';
import { more } from './more.js';
import { offline } from './offline.js';
import { signedOut, signInAs } from './shared.js';
import { walk } from './walk.js';

export const TOURS = [
  { role: 'visitor', stops: signedOut },
  agent,
  { role: 'admin', person: SAMPLE_ADMIN, stops: [...dock, more, offline] },
];

export async function takeTour(phone, { person, stops }, visit) {
  if (person) {
    await signInAs(phone, person);
  }
  await walk(phone, stops, visit);
}
