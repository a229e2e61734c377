import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useAgents } from '../../../../api/agents';
import { Button, List, Page, SearchField } from '../../../../components';
import { joined } from '../../../../utils/format';
import PersonCard from '../PersonCard';

export default function Agents({ navigation }) {
  const [search, setSearch] = useState('');
  const agents = useAgents(search.trim());
  const add = () => navigation.navigate('NewAgent');

  const renderItem = useCallback(
    agent => (
      <PersonCard
        person={agent}
        title={agent.name}
        detail={joined(agent.code, agent.email)}
        onPress={() => navigation.navigate('EditAgent', { id: agent.id })}
      />
    ),
    [navigation],
  );

  return (
    <Page
      title="Agents"
      query={agents}
      scroll={false}
      footer={<Button label="New agent" icon={Plus} onPress={add} />}
    >
      <List
        query={agents}
        header={
          <SearchField
            label="Code or name"
            value={search}
            onChange={setSearch}
          />
        }
        empty={{
          icon: Building2,
          title: search ? 'No agent matches' : 'No agents yet',
          message: 'An agent is a customer whose cargo the warehouse holds.',
        }}
        renderItem={renderItem}
      />
    </Page>
  );
}
