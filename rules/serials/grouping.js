// How carriers print their numbers, so that the screen can be held against the label.
const GROUPINGS = [
  [/^1Z[A-Z\d]{16}$/, [2, 3, 3, 2, 4, 4]],
  [/^[A-Z]{2}\d{9}[A-Z]{2}$/, [2, 3, 3, 3, 2]],
  [/^TB[A-Z]\d{12}$/, [3]],
  [/^\d{10}$/, [2]],
  [/^[A-Z\d]{11,34}$/, []],
];
const USUAL_GROUP = 4;

/*
 * A serial in its printed groups, as runs of `{ text, marked }`. `mark` is a `[start, end]` range
 * of the ungrouped serial, as lookup gives it.
 */
export function groupedRuns(serial, mark) {
  const sizes = GROUPINGS.find(([pattern]) => pattern.test(serial))?.[1];
  const runs = [];
  let group = 0;
  let groupEnd = sizes ? (sizes[0] ?? USUAL_GROUP) : serial.length;
  for (let index = 0; index < serial.length; index += 1) {
    const marked = Boolean(mark) && index >= mark[0] && index < mark[1];
    if (runs[runs.length - 1]?.marked !== marked) {
      runs.push({ text: '', marked });
    }
    if (index === groupEnd) {
      // A space at the edge of the mark stays outside it.
      const opensMark = marked && index === mark[0];
      runs[runs.length - (opensMark ? 2 : 1)].text += ' ';
      group += 1;
      groupEnd += sizes[group] ?? USUAL_GROUP;
    }
    runs[runs.length - 1].text += serial[index];
  }
  return runs;
}

export const groupSerial = serial => groupedRuns(serial)[0]?.text ?? '';
