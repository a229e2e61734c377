import { checkConnection, watchConnection } from '../../src/api/http/health';
import { isOffline, setOffline } from '../../src/store/connection';

const mockCalls = [];
jest.mock('../../src/api/http/client', () => ({
  request: () =>
    new Promise((answer, reject) =>
      mockCalls.push({ answer, fail: () => reject({ unreachable: true }) }),
    ),
}));

/** Starts two checks, and ends them in the order of `outcomes`. */
async function check(...outcomes) {
  const checks = [checkConnection(), checkConnection()];
  const calls = mockCalls.splice(0);
  for (const [which, outcome] of outcomes) {
    calls[which][outcome]();
    await checks[which];
  }
}

test('an answer counts, though it is slower than the next check', async () => {
  setOffline(true);
  await check([0, 'answer']);
  expect(isOffline()).toBe(false);
});

test.each([
  ['answer', 'fail', false],
  ['fail', 'answer', true],
])('a newer %s stands against an older %s', async (newer, older, offline) => {
  setOffline(!offline);
  await check([1, newer], [0, older]);
  expect(isOffline()).toBe(offline);
});

test('the server is asked every 5 seconds, and only while it is away', () => {
  jest.useFakeTimers();
  const stop = watchConnection();
  const checksIn15Seconds = offline => {
    setOffline(offline);
    mockCalls.length = 0;
    jest.advanceTimersByTime(15_000);
    return mockCalls.splice(0).length;
  };
  expect([true, false].map(checksIn15Seconds)).toEqual([3, 0]);
  stop();
  jest.useRealTimers();
});
