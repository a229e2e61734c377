/** Whose a receipt is and where it lies, as facts. */
export const whereabouts = ({ agent, location }) => [
  { label: 'Agent', value: agent && `${agent.code} ${agent.name}` },
  { label: 'Shelf', value: location, large: true },
];
