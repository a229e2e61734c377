import { countryName } from '../../../../rules/countries';
import { inWords } from '../../../../rules/statuses';
import { Card, Facts, StatusDot } from '../../../components';
import { dollars } from '../../../utils/format';

export default function InstructionCard({ instruction }) {
  if (!instruction) {
    return null;
  }
  const { mode, consignee, city, country, insuranceValue, notes } = instruction;
  return (
    <Card
      title="Shipping instruction"
      right={<StatusDot status={instruction.state} />}
    >
      <Facts
        facts={[
          { label: 'Mode', value: inWords(mode) },
          { label: 'Consignee', value: consignee },
          { label: 'Destination', value: `${city}, ${countryName(country)}` },
          { label: 'Insurance value', value: dollars(insuranceValue) },
          { label: 'Notes', value: notes, wide: true },
        ]}
      />
    </Card>
  );
}
