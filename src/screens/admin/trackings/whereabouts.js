import { shelfOf } from '../../../../rules/statuses';

/** Whose a receipt is and where it lies, as facts. */
export const whereabouts = ({ agent, ...receipt }) => [
  { label: 'Agent', value: agent && `${agent.code} ${agent.name}` },
  { label: 'Shelf', value: shelfOf(receipt), large: true },
];
