import { useWatch } from 'react-hook-form';
import { runningTotal } from '../../../../rules/schemas/invoices';
import { SectionTitle, Text } from '../../../components';
import { dollars } from '../../../utils/format';

export default function LiveTotal() {
  const total = runningTotal(useWatch({ name: 'lines' }));
  return (
    <SectionTitle
      title="Total"
      right={<Text variant="figure">{dollars(total)}</Text>}
    />
  );
}
