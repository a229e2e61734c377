import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useCallback, useState } from 'react';
import { useInvoices } from '../../../api/invoices';
import { Button, List, Page, SearchField } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import AgentFilter from '../../admin/invoices/AgentFilter';
import BalanceCard from './BalanceCard';
import InvoiceCard from './InvoiceCard';

const NO_MATCH = {
  title: 'No invoice matches',
  message: 'Check the number, or type less.',
};

const noInvoices = isAdmin => ({
  title: 'No invoices yet',
  message: isAdmin
    ? 'Make one to bill an agent for freight, storage or handling.'
    : 'They appear here when the warehouse bills you.',
});

export default function Invoices({ navigation }) {
  const isAdmin = useIsAdmin();
  const [agentId, setAgentId] = useState();
  const [search, setSearch] = useState('');
  const q = search.trim();
  const invoices = useInvoices({ agentId, q });
  const add = () => navigation.navigate('NewInvoice', { agentId });

  const renderItem = useCallback(
    invoice => (
      <InvoiceCard
        invoice={invoice}
        onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
      />
    ),
    [navigation],
  );

  return (
    <Page
      title="Invoices"
      query={invoices}
      scroll={false}
      footer={
        isAdmin && <Button label="New invoice" icon={Plus} onPress={add} />
      }
    >
      <List
        query={invoices}
        header={
          <>
            <BalanceCard agentId={agentId}>
              {isAdmin && <AgentFilter value={agentId} onChange={setAgentId} />}
            </BalanceCard>
            <SearchField
              label="Invoice number"
              value={search}
              onChange={setSearch}
            />
          </>
        }
        empty={{ icon: Receipt, ...(q ? NO_MATCH : noInvoices(isAdmin)) }}
        renderItem={renderItem}
      />
    </Page>
  );
}
