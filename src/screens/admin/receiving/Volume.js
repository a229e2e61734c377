import { useWatch } from 'react-hook-form';
import { readNumber } from '../../../../rules/numbers';
import { volumeCuFt } from '../../../../rules/volume';
import { Facts, Text } from '../../../components';
import { cubicFeet } from '../../../utils/format';

export default function Volume() {
  const [lengthIn, widthIn, heightIn] = useWatch({
    name: ['lengthIn', 'widthIn', 'heightIn'],
  }).map(typed => readNumber(typed).value);
  const volume = volumeCuFt({ lengthIn, widthIn, heightIn });

  return volume === null ? (
    <Text variant="label">Give all three sides for the volume, or none.</Text>
  ) : (
    <Facts facts={[{ label: 'Volume', value: cubicFeet(volume) }]} />
  );
}
