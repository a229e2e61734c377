import { newAgentSchema } from '../../../../../rules/schemas/agents';
import { createAgent } from '../../../../api/agents';
import AgentFields from './AgentFields';
import NewPersonPage from '../NewPersonPage';

export default function NewAgent() {
  return (
    <NewPersonPage
      title="New agent"
      schema={newAgentSchema}
      defaults={{ code: '', name: '', email: '', phone: '' }}
      create={createAgent}
    >
      <AgentFields />
    </NewPersonPage>
  );
}
