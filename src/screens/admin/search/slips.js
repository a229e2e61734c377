/** In a suggestion, what matters is where it differs from the typed number. */
export function withSlipMarked({ how, matched }, reading) {
  if (how !== 'near' || matched.mark || !reading) {
    return matched;
  }
  const { text } = matched;
  const differs = [...text].findIndex(
    (character, at) => character !== reading.serial[at],
  );
  const start = differs < 0 ? text.length - 1 : differs;
  const swapped =
    text.length === reading.serial.length &&
    text[start + 1] !== reading.serial[start + 1];
  return { text, mark: [start, start + (swapped ? 2 : 1)] };
}
