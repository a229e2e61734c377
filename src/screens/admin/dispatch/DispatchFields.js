import { PACKING_FORMS } from '../../../../rules/shipping';
import { Card, Choice, Field } from '../../../components';
import { asTyped } from '../../shared/saving/asTyped';

export const dispatchAsTyped = dispatch =>
  asTyped(dispatch, ['packingForm', 'destination', 'reference']);

export default function DispatchFields() {
  return (
    <Card>
      <Field
        name="packingForm"
        label="Packing form"
        as={Choice}
        options={PACKING_FORMS}
      />
      <Field name="destination" label="Destination" keypad="name" />
      <Field
        name="reference"
        label="Reference"
        hint="A container, seal or waybill number."
        keypad="code"
        optional
      />
    </Card>
  );
}
