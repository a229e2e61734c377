import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { lazy } from 'yup';
import { UNKNOWN_AGENT } from '../../../../rules/schemas/agents';
import { stepSchema } from '../../../../rules/schemas/receiptForms';
import { isCorrection, needsSignature, said } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import { Card, Choice, Field, FormPage } from '../../../components';
import ReceiptCard from '../../shared/receipts/ReceiptCard';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import CorrectionNote from './CorrectionNote';
import HandOverFields from './HandOverFields';
import { STEP_DEFAULTS, stepWrites } from './stepWrites';
import { useStillReceipt } from './useStillReceipt';

const SIGNERS = { Received: 'Dropped off by', Delivered: "Recipient's name" };

/**
 * Takes the receipt in `query` to `status`, or to the one chosen among
 * `choices`. It asks for what that step needs from the status the receipt has
 * now, so after a colleague's change it asks for a note before overriding it.
 */
export default function StepForm({
  title,
  draft,
  query,
  status: preset = '',
  choices,
  children,
}) {
  const navigation = useNavigation();
  const [receipt, holding] = useStillReceipt(query.data);
  const saving = useSavingForm({
    schema: lazy(({ status }) => stepSchema(receipt.status, status)),
    defaults: { ...STEP_DEFAULTS, status: preset },
    draft: `${draft}/${receipt.id}`,
    save: (values, write) =>
      holding(() =>
        write(
          stepWrites(receipt, values),
          `${receiptName(receipt)} marked ${said(values.status)}`,
        ),
      ),
    onSaved: () => navigation.goBack(),
  });
  const status = useWatch({ control: saving.form.control, name: 'status' });

  return (
    <FormPage
      title={title}
      submitLabel={status ? `Mark ${said(status)}` : 'Save'}
      {...saving}
    >
      <ReceiptCard receipt={receipt} />
      {choices && (
        <Card>
          <Field
            name="status"
            label="New status"
            as={Choice}
            options={choices}
          />
          {status === 'Located' && (
            <Field
              name="location"
              label="Shelf"
              keypad="code"
              hint="Such as B-12"
            />
          )}
        </Card>
      )}
      {!!status && isCorrection(receipt.status, status) && (
        <CorrectionNote receipt={receipt} status={status} />
      )}
      {needsSignature(status) && (
        <HandOverFields
          signerLabel={SIGNERS[status]}
          withEmail={receipt.agentId !== UNKNOWN_AGENT.id}
        />
      )}
      {children}
    </FormPage>
  );
}
