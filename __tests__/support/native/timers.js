// A phone's timers end with it. Left running, those of a killed app or of the
// query cache would keep Jest from exiting.
const started = [];

for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (...args) => {
    started.push(start(...args));
    return started.at(-1);
  };
}

export const stopTimers = () => started.forEach(timer => clearTimeout(timer));
