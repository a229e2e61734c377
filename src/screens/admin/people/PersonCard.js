import { Card, StatusDot } from '../../../components';

export default function PersonCard({ person, ...card }) {
  const { active, waiting } = person;
  return (
    <Card
      {...card}
      right={
        (!active || waiting) && (
          <StatusDot
            label={active ? 'Active' : 'Deactivated'}
            tone={active ? 'good' : 'muted'}
            waiting={waiting}
          />
        )
      }
    />
  );
}
