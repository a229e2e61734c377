// Answers `report(step, done, total)`. A terminal gets one line a step, which
// counts up; a log gets a line for every fifth of the way.
export function showProgress({ stderr } = process) {
  const stride = stderr.isTTY ? 1 : 20;
  let shown;
  return (step, done, total) => {
    const percent = total ? Math.floor((100 * done) / total) : 100;
    const line = `${step}: ${percent - (percent % stride)}%`;
    if (line !== shown) {
      shown = line;
      stderr.write(line + (stderr.isTTY && percent < 100 ? '\r' : '\n'));
    }
  };
}
