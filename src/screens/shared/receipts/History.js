import { Card, Rows } from '../../../components';
import MovementRow from './MovementRow';

export default function History({ title = 'History', movements }) {
  return movements?.length ? (
    <Card title={title}>
      <Rows>
        {movements.map(movement => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </Rows>
    </Card>
  ) : null;
}
