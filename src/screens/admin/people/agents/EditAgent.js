import { agentEditSchema } from '../../../../../rules/schemas/agents';
import {
  editAgent,
  resetAgentPassword,
  useAgent,
} from '../../../../api/agents';
import { asTyped } from '../../../shared/saving/asTyped';
import WhenLoaded from '../../../shared/saving/WhenLoaded';
import AgentFields from './AgentFields';
import EditPersonPage from '../EditPersonPage';

export default function EditAgent({ route }) {
  return (
    <WhenLoaded title="Agent" query={useAgent(route.params.id)}>
      {agent => (
        <EditPersonPage
          title={`Agent ${agent.code}`}
          person={agent}
          schema={agentEditSchema}
          defaults={asTyped(agent, ['code', 'name', 'email', 'phone'])}
          edit={editAgent}
          resetPassword={resetAgentPassword}
        >
          <AgentFields />
        </EditPersonPage>
      )}
    </WhenLoaded>
  );
}
