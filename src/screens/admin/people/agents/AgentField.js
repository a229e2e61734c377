import { useMemo } from 'react';
import { UNKNOWN_AGENT } from '../../../../../rules/schemas/agents';
import { useAgentDirectory } from '../../../../api/agents';
import { Field, PickerField } from '../../../../components';

const asOption = ({ id, code, name }) => ({
  value: id,
  label: name,
  detail: code,
});

const NO_AGENTS = {
  title: 'No agents yet',
  message: 'Add them under More, then Agents.',
};

/** A form's `agentId`. With `orUnknown`, the owner may be left unknown. */
export default function AgentField({ orUnknown, ...props }) {
  const { data } = useAgentDirectory();
  const options = useMemo(
    () =>
      [...(orUnknown ? [UNKNOWN_AGENT] : []), ...(data ?? [])].map(asOption),
    [data, orUnknown],
  );

  return (
    <Field
      name="agentId"
      label="Agent"
      as={PickerField}
      options={options}
      empty={NO_AGENTS}
      hint={data?.length === 0 && `${NO_AGENTS.title}. ${NO_AGENTS.message}`}
      {...props}
    />
  );
}
