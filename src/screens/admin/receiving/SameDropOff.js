import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Notice, toast } from '../../../components';
import { age } from '../../../utils/format';
import { lastDropOff, withOwnSignature } from './lastDropOff';

/** One driver with several receipts signs once. Nothing is reused unasked. */
export default function SameDropOff() {
  const { setValue } = useFormContext();
  const signature = useWatch({ name: 'signature' });
  const [last] = useState(lastDropOff);

  async function reuse() {
    try {
      Object.entries(await withOwnSignature(last)).forEach(([name, value]) =>
        setValue(name, value, { shouldValidate: true }),
      );
    } catch (error) {
      toast.bad(error.message);
    }
  }

  return last && !signature ? (
    <Notice
      message={`${last.signer} signed ${age(last.at)}.`}
      action={{ label: 'Same drop-off', onPress: reuse }}
    />
  ) : null;
}
