const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

// Long enough to single out a box, short enough that its slips can be listed.
const TAIL = 9;

// O and I are read and typed for 0 and 1, so indexes hold serials with neither.
export const foldLookalikes = text =>
  text.replace(/O/g, '0').replace(/I/g, '1');

/*
 * Every ending that a serial one slip away from `term` can have. A slip before the tail leaves
 * it as typed, so a few hundred index probes replace a scan of every serial.
 */
export function nearEndings(term) {
  const endings = new Set([term.slice(-TAIL)]);
  const add = text => endings.add(text.slice(-TAIL));
  for (let at = Math.max(0, term.length - TAIL); at <= term.length; at += 1) {
    const before = term.slice(0, at);
    const after = term.slice(at + 1);
    const typed = term.charAt(at);
    const besideLetter = /[A-Z]/.test(before.slice(-1) + typed);
    for (const character of besideLetter ? DIGITS + LETTERS : DIGITS) {
      add(before + character + after);
      add(before + character + typed + after);
    }
    add(before + after);
    add(before + after.charAt(0) + typed + after.slice(1));
  }
  return [...endings];
}

// Equal but for one wrong, missing, extra or swapped character.
export function withinOneSlip(a, b) {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let at = 0;
  while (at < a.length && a[at] === b[at]) {
    at += 1;
  }
  const restsAgree = (skipA, skipB) =>
    a.slice(at + skipA) === b.slice(at + skipB);
  return (
    restsAgree(1, 1) ||
    restsAgree(1, 0) ||
    restsAgree(0, 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && restsAgree(2, 2))
  );
}
