import { useState } from 'react';
import { useAgents } from '../../../api/agents';
import { FilterField } from '../../../components';

/** Unlike a form's AgentField, it also offers deactivated agents, who may owe. */
export default function AgentFilter(props) {
  const [search, setSearch] = useState('');
  return (
    <FilterField
      label="Agent"
      all="All agents"
      query={useAgents(search.trim())}
      onSearch={setSearch}
      toOption={({ id, name, code }) => ({
        value: id,
        label: name,
        detail: code,
      })}
      {...props}
    />
  );
}
