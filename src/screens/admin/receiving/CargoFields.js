import { MAX_PIECES } from '../../../../rules/limits';
import { Card, Facts, Field, FieldRow, Stepper } from '../../../components';
import { joined } from '../../../utils/format';
import AgentField from '../people/agents/AgentField';
import TrackingsField from '../trackings/TrackingsField';
import Volume from './Volume';

/** A receipt's details. Once it exists, its agent changes only by reassigning. */
export default function CargoFields({ receipt }) {
  const owner = joined(receipt?.agent?.code, receipt?.agent?.name);
  return (
    <>
      <Card title="Cargo">
        {receipt ? (
          <Facts facts={[{ label: 'Agent', value: owner, wide: true }]} />
        ) : (
          <AgentField orUnknown />
        )}
        <Field name="shipperName" label="Shipper" keypad="name" />
        <Field name="description" label="Description" multiline />
        <Field
          name="trackingIds"
          label="Trackings"
          as={TrackingsField}
          receiptId={receipt?.id}
          optional
        />
      </Card>
      <Card title="Size">
        <FieldRow>
          <Field name="pieces" label="Pieces" as={Stepper} max={MAX_PIECES} />
          <Field name="weightLb" label="Weight (lb)" keypad="decimal" />
        </FieldRow>
        <FieldRow>
          <Field name="lengthIn" label="Length (in)" keypad="decimal" />
          <Field name="widthIn" label="Width (in)" keypad="decimal" />
          <Field name="heightIn" label="Height (in)" keypad="decimal" />
        </FieldRow>
        <Volume />
      </Card>
    </>
  );
}
