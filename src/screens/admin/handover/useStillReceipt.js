import { useState } from 'react';

/**
 * A form follows its receipt, except that its own save must not rearrange it.
 * Gives the receipt to show, and `holding(work)`, which keeps it still from
 * then on unless the work fails.
 */
export function useStillReceipt(receipt) {
  const [held, setHeld] = useState(null);

  async function holding(work) {
    setHeld({ receipt });
    try {
      return await work();
    } catch (refusal) {
      setHeld(null);
      throw refusal;
    }
  }

  return [held ? held.receipt : receipt, holding];
}
