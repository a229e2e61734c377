/** Gives a function that runs each async task after those handed to it before. */
export function oneAtATime() {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
