// A box is Linked for as long as it is on a receipt, except that Damaged stays Damaged.
export function trackingStatusWhen(status, { linked }) {
  if (status === 'Damaged') {
    return status;
  }
  if (linked) {
    return 'Linked';
  }
  return status === 'Linked' ? 'Arrived' : status;
}
