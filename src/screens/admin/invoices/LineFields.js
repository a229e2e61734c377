import Trash from 'lucide-react-native/icons/trash-2';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { runningTotal } from '../../../../rules/schemas/invoices';
import { Card, Field, FieldRow, IconButton, Text } from '../../../components';
import { space } from '../../../theme';
import { dollars } from '../../../utils/format';

export default function LineFields({ position, onRemove }) {
  const name = `lines.${position}`;
  const line = useWatch({ name });

  return (
    <Card
      title={`Line ${position + 1}`}
      right={
        <View style={styles.end}>
          <Text variant="strong">{dollars(runningTotal([line]))}</Text>
          {onRemove && (
            <View style={styles.tucked}>
              <IconButton
                icon={Trash}
                label={`Remove line ${position + 1}`}
                tone="bad"
                onPress={onRemove}
              />
            </View>
          )}
        </View>
      }
    >
      <Field name={`${name}.description`} label="Description" />
      <FieldRow>
        <Field
          name={`${name}.qty`}
          label="Quantity"
          keypad="decimal"
          affects="lines"
        />
        <Field
          name={`${name}.unitPrice`}
          label="Unit price ($)"
          keypad="decimal"
          affects="lines"
        />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  end: { flexDirection: 'row', alignItems: 'center' },
  tucked: { marginVertical: -space.lg, marginRight: -space.md },
});
