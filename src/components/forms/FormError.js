import { useFormState } from 'react-hook-form';
import Notice from '../feedback/Notice';

// An error has a `ref` when a field on screen shows it. The others (the
// server's refusal, a rule on a value with no field) would go unseen.
function unseenMessage(error) {
  if (!error || error.ref) {
    return undefined;
  }
  if (typeof error.message === 'string') {
    return error.message;
  }
  return Object.values(error)
    .filter(inner => typeof inner === 'object')
    .map(unseenMessage)
    .find(Boolean);
}

export default function FormError() {
  const { errors } = useFormState();
  const message = errors.root?.message ?? unseenMessage(errors);
  return message ? <Notice tone="bad" message={message} /> : null;
}
