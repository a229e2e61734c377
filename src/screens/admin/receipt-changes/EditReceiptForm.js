import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { newReceiptSchema } from '../../../../rules/schemas/receipts';
import { receiptName } from '../../../api/receipts';
import { FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import CargoFields from '../receiving/CargoFields';
import { detailsAsTyped, editWrites } from '../receiving/details';

export default function EditReceiptForm({ receipt }) {
  const navigation = useNavigation();
  const [opened] = useState(receipt);
  const saving = useSavingForm({
    schema: newReceiptSchema,
    defaults: detailsAsTyped(opened),
    draft: `edit-receipt/${receipt.id}`,
    save: (values, write) =>
      write(editWrites(receipt, opened, values), 'Receipt saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage title={`Edit ${receiptName(receipt)}`} {...saving}>
      <CargoFields receipt={receipt} />
    </FormPage>
  );
}
