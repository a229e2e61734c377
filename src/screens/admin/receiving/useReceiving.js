import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { lazy } from 'yup';
import { stepSchema } from '../../../../rules/schemas/receiptForms';
import { newReceiptSchema } from '../../../../rules/schemas/receipts';
import { createReceipt } from '../../../api/receipts/details';
import { receiptName, useReceipt } from '../../../api/receipts';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import { STEP_DEFAULTS, stepWrites } from '../handover/stepWrites';
import { useStillReceipt } from '../handover/useStillReceipt';
import { detailsAsTyped, detailsIn, editWrites } from './details';
import { keepDropOff } from './lastDropOff';

const NOT_LOADED =
  'This receipt is already saved, but not on this phone yet. Try again in a moment.';

function defaultsFor(chosen, trackingIds = []) {
  const details = detailsAsTyped(chosen ?? { pieces: trackingIds.length || 1 });
  return {
    ...STEP_DEFAULTS,
    ...details,
    trackingIds: [...new Set([...details.trackingIds, ...trackingIds])],
    status: 'Received',
    receiptId: chosen?.id ?? '',
  };
}

function detailWrites(receipt, lastSaved, values) {
  if (receipt) {
    return {
      receipt,
      writes: editWrites(receipt, lastSaved ?? receipt, values),
    };
  }
  const made = createReceipt(detailsIn(values));
  return { receipt: made.receipt, writes: [made.write] };
}

/**
 * The receiving form, on the `chosen` receipt or on a new one. When the server
 * takes a new receipt and refuses its hand-over, the form and its draft keep
 * that receipt's id, so trying again never makes a second one.
 */
export function useReceiving({ chosen, trackingIds, onSaved }) {
  const [defaults] = useState(() => defaultsFor(chosen, trackingIds));
  const [lastSaved, setLastSaved] = useState(chosen);
  const saving = useSavingForm({
    schema: lazy(({ status }) =>
      status === 'Received'
        ? newReceiptSchema.concat(
            stepSchema(receipt?.status ?? 'Registered', status),
          )
        : newReceiptSchema,
    ),
    defaults,
    draft: `receive/${chosen?.id ?? trackingIds?.[0] ?? 'new'}`,
    save: (values, write) => holding(() => save(values, write)),
    onSaved,
  });
  const { control, setValue } = saving.form;
  const receiptId = useWatch({ control, name: 'receiptId' });
  const { data } = useReceipt(receiptId);
  const [receipt, holding] = useStillReceipt(receiptId ? data : undefined);

  async function save(values, write) {
    if (receiptId && !receipt) {
      throw new Error(NOT_LOADED);
    }
    const { receipt: subject, writes } = detailWrites(
      receipt,
      lastSaved,
      values,
    );
    const receives = values.status === 'Received';
    if (receives) {
      await keepDropOff(values);
      writes.push(...stepWrites(subject, values));
    }
    try {
      await write(
        writes,
        ({ answers: [saved = subject] }) =>
          `${receiptName(saved)} ${receives ? 'received' : 'saved'}`,
      );
      return subject.id;
    } catch (refusal) {
      if (refusal.answers?.length) {
        setLastSaved(refusal.answers[0]);
        setValue('receiptId', subject.id);
      }
      throw refusal;
    }
  }

  return { receipt, saving };
}
