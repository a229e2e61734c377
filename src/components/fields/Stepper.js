import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import IconButton from '../controls/IconButton';
import TextField from './TextField';

export default function Stepper({ min = 1, max = Infinity, ...props }) {
  const { label, value, onChange } = props;
  const count = Math.trunc(Number(value)) || 0;
  const step = by => onChange(Math.min(max, Math.max(min, count + by)));
  return (
    <TextField
      keypad="number"
      selectTextOnFocus
      style={styles.count}
      left={
        <IconButton
          icon={Minus}
          label={`Fewer ${label.toLowerCase()}`}
          disabled={count <= min}
          onPress={() => step(-1)}
        />
      }
      right={
        <IconButton
          icon={Plus}
          label={`More ${label.toLowerCase()}`}
          disabled={count >= max}
          onPress={() => step(1)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 0, textAlign: 'center', fontWeight: '700' },
});
