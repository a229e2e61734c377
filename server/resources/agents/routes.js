import {
  agentEditSchema,
  agentListSchema,
  newAgentSchema,
  UNKNOWN_AGENT,
} from '../../../rules/schemas/agents.js';
import { issuePasswordSchema } from '../../../rules/schemas/staff.js';
import { resource } from '../../http/resource.js';
import { withPasswordHash } from '../auth/passwords.js';
import {
  createAgent,
  editAgent,
  getAgent,
  issueAgentPassword,
  listAgents,
} from './operations.js';

export default resource('Agents', {
  'GET /agents': {
    access: 'admin',
    summary: 'List agents by code; q searches code, name and email',
    description: `Leaves out the built-in agent UNKNOWN, whose id is always ${UNKNOWN_AGENT.id}.`,
    input: agentListSchema,
    answer: 'AgentList',
    run: listAgents,
  },
  'GET /agents/:id': {
    access: 'signedIn',
    summary: 'Read an agent',
    answer: 'Agent',
    run: getAgent,
  },
  'POST /agents': {
    access: 'admin',
    summary: 'Create an agent and their sign-in',
    description:
      'Without a password, the answer holds a temporaryPassword, once.',
    input: newAgentSchema,
    status: 201,
    answer: 'AgentWithPassword',
    prepare: withPasswordHash,
    run: createAgent,
  },
  'PATCH /agents/:id': {
    access: 'admin',
    summary: 'Edit, deactivate or reactivate an agent',
    input: agentEditSchema,
    answer: 'Agent',
    run: editAgent,
  },
  'POST /agents/:id/password': {
    access: 'admin',
    summary: "Set or generate an agent's password, and end their sessions",
    input: issuePasswordSchema,
    answer: 'AgentWithPassword',
    prepare: withPasswordHash,
    run: issueAgentPassword,
  },
});
