import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme';

// Goes inside a Text, whose size and weight it keeps.
export default function Highlight({ text, range }) {
  if (!range) {
    return text;
  }
  const [start, end] = range;
  return (
    <>
      {text.slice(0, start)}
      <Text style={styles.match}>{text.slice(start, end)}</Text>
      {text.slice(end)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight },
});
