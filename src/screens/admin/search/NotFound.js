import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { readReceiptNumber } from '../../../../rules/serials/receiptNumber';
import { Empty, Notice } from '../../../components';
import { asOf } from '../../../utils/format';
import { faultIn } from '../../shared/scanning/readTyped';

const SHORTEST_SERIAL = 4;

function explain({ value, reading, fromPhone, asOf: loadedAt }) {
  if (fromPhone) {
    return loadedAt
      ? `It holds the warehouse's cargo and the last 30 days, ${asOf(loadedAt)}. The server may know more.`
      : 'It has no copy of the warehouse yet. Look again when it is online.';
  }
  if (readReceiptNumber(value)) {
    return 'No receipt has this number.';
  }
  if (reading?.checkDigit === 'invalid') {
    return `This fails ${reading.carrier}'s check digit, so a character may be wrong.`;
  }
  return reading && reading.carrier !== 'Other'
    ? `This ${reading.carrier} number has not been registered.`
    : 'No receipt or tracking has this in its number.';
}

export default function NotFound({ answer, brief }) {
  const navigation = useNavigation();
  const { value, fromPhone } = answer;
  const fault = faultIn(value);
  if (fault || value.length < SHORTEST_SERIAL) {
    return (
      <Notice message={fault ?? 'Keep typing: at least four characters.'} />
    );
  }
  const Shape = brief ? Notice : Empty;
  return (
    <Shape
      icon={SearchX}
      title={fromPhone ? 'Not on this phone' : 'Not found'}
      message={explain(answer)}
      action={
        readReceiptNumber(value)
          ? null
          : {
              label: 'Create tracking',
              onPress: () =>
                navigation.navigate('RegisterTrackings', { serial: value }),
            }
      }
    />
  );
}
