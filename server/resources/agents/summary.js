// For `.$call()`: a table's rows, or some `columns` of them, each with its agent's code and name.
export const withAgent = (table, columns) => query =>
  query
    .innerJoin('agents', 'agents.id', `${table}.agentId`)
    .$call(all =>
      columns
        ? all.select(columns.map(column => `${table}.${column}`))
        : all.selectAll(table),
    )
    .select(['agents.code as agentCode', 'agents.name as agentName']);

export const agentOf = row => ({
  id: row.agentId,
  code: row.agentCode,
  name: row.agentName,
});
