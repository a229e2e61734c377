// For `.$call()`: a table's rows, each with its agent's code and name.
export const withAgent = table => query =>
  query
    .innerJoin('agents', 'agents.id', `${table}.agentId`)
    .selectAll(table)
    .select(['agents.code as agentCode', 'agents.name as agentName']);

export const agentOf = row => ({
  id: row.agentId,
  code: row.agentCode,
  name: row.agentName,
});
