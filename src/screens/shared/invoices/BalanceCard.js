import { useBalance } from '../../../api/invoices';
import { Card, Facts } from '../../../components';
import { dollars } from '../../../utils/format';

export default function BalanceCard({ agentId, children }) {
  const { balance, waiting } = useBalance(agentId);
  return (
    <Card>
      {children}
      <Facts
        columns={1}
        facts={[
          {
            label: 'Balance',
            value: dollars(balance) || '—',
            detail: waiting && 'Counts changes that are waiting to sync',
            large: true,
          },
        ]}
      />
    </Card>
  );
}
