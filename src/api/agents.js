import { useCallback } from 'react';
import { UNKNOWN_AGENT } from '../../rules/schemas/agents';
import { changed } from '../store/queue/effects';
import { mentions } from '../utils/text';
import { queryClient } from './cache';
import { get, post } from './http/client';
import { paths } from './http/paths';
import { useList, useRecord, useScreenQuery } from './cache/queries';

export function useAgents(q) {
  const belongs = useCallback(
    ({ code, name, email }) => mentions([code, name, email], q),
    [q],
  );
  return useList({
    type: 'agent',
    url: paths.agents(),
    params: { q },
    belongs,
  });
}

export const useAgent = id =>
  useRecord({ type: 'agent', id, url: paths.agents(id) });

async function fetchDirectory() {
  const agents = [];
  let cursor;
  do {
    const page = await get(paths.agents(), {
      active: true,
      limit: 200,
      cursor,
    });
    agents.push(
      ...page.items.map(({ id, code, name }) => ({ id, code, name })),
    );
    cursor = page.nextCursor;
  } while (cursor);
  return agents;
}

/** Every active agent, kept on the phone so that cargo can be received offline. */
const directory = {
  queryKey: ['agent', 'directory'],
  queryFn: fetchDirectory,
  staleTime: 5 * 60_000,
  meta: { essential: true },
};

export const useAgentDirectory = () => useScreenQuery(directory);

export const fetchDirectoryAhead = () =>
  queryClient.prefetchQuery({ ...directory, staleTime: 0 });

/** The agent with this id as a receipt or invoice names it, if the phone knows. */
export const agentSummary = id =>
  [UNKNOWN_AGENT, ...(queryClient.getQueryData(directory.queryKey) ?? [])].find(
    agent => agent.id === id,
  );

export async function createAgent(details) {
  const agent = await post(paths.agents(), details);
  fetchDirectoryAhead();
  return agent;
}

export const resetAgentPassword = ({ id }) =>
  post(paths.agents(id, 'password'), {});

export const editAgent = (agent, changes) => ({
  title: `Edit agent ${agent.code}`,
  requests: [{ method: 'patch', url: paths.agents(agent.id), data: changes }],
  effects: [changed('agent', agent, { set: changes })],
});
