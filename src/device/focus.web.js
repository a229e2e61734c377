/** Leaves the focus with a field, with a button reached by Tab, and in a dialog. */
export function focusIfFree(input) {
  const dialog = document.querySelector('[aria-modal="true"][role="dialog"]');
  const taken = document.activeElement.matches(
    'input, textarea, :focus-visible',
  );
  if (!taken && (!dialog || dialog.contains(input))) {
    input.focus({ preventScroll: true });
  }
}
