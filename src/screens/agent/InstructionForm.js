import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { COUNTRIES } from '../../../rules/countries';
import { instructionSchema, MODES } from '../../../rules/schemas/instructions';
import { giveInstruction } from '../../api/instructions';
import {
  Card,
  Choice,
  Field,
  FormPage,
  Notice,
  PickerField,
  toast,
} from '../../components';
import { useOffline } from '../../store/connection';
import { asTyped } from '../shared/saving/asTyped';
import { useSavingForm } from '../shared/saving/useSavingForm';

const FIELDS = [
  'mode',
  'consignee',
  'city',
  'country',
  'insuranceValue',
  'notes',
];

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name, native }) => ({
  value: code,
  label: name,
  detail: native === name ? undefined : native,
}));

export default function InstructionForm({ title, receipt }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const saving = useSavingForm({
    schema: instructionSchema,
    defaults: {
      receiptId: receipt.id,
      ...asTyped(receipt.instruction, FIELDS),
    },
    draft: `instruction-${receipt.id}`,
    save: giveInstruction,
    onSaved() {
      toast.good('Instruction sent to the warehouse');
      navigation.goBack();
    },
  });

  return (
    <FormPage title={title} submitLabel="Send instruction" {...saving}>
      {offline && (
        <Notice
          tone="waiting"
          icon={WifiOff}
          message="An instruction needs a connection. What you enter stays here until you can send it."
        />
      )}
      <Card
        title={receipt.number}
        detail={
          receipt.instruction
            ? 'This replaces the current instruction.'
            : receipt.description
        }
      >
        <Field name="mode" label="Mode" as={Choice} options={MODES} />
        <Field name="consignee" label="Consignee" keypad="name" />
        <Field name="city" label="City" keypad="name" />
        <Field
          name="country"
          label="Country"
          as={PickerField}
          options={COUNTRY_OPTIONS}
        />
        <Field
          name="insuranceValue"
          label="Insurance value"
          hint="In US dollars."
          keypad="decimal"
          optional
        />
        <Field name="notes" label="Notes" multiline optional />
      </Card>
    </FormPage>
  );
}
