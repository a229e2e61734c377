import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useMovements } from '../../../api/movements';
import { Card, FieldRow, List, Page, Rows } from '../../../components';
import MovementRow from '../../shared/receipts/MovementRow';
import DayFilter from './DayFilter';
import ReceiptFilter from './ReceiptFilter';

const NO_MATCH = {
  title: 'No movement matches',
  message: 'Try other dates, or all receipts.',
};
const NO_MOVEMENTS = {
  title: 'No movements yet',
  message: 'Every scan and change of status is recorded here.',
};

const renderItem = movement => (
  <Card>
    <Rows>
      <MovementRow movement={movement} subject />
    </Rows>
  </Card>
);

export default function Movements({ route }) {
  const [receiptId, setReceiptId] = useState(route.params?.receiptId);
  const [firstDay, setFirstDay] = useState();
  const [lastDay, setLastDay] = useState();
  const movements = useMovements({ receiptId, firstDay, lastDay });
  const filtered = receiptId || firstDay || lastDay;

  return (
    <Page title="Movements log" query={movements} scroll={false}>
      <List
        query={movements}
        header={
          <Card>
            <ReceiptFilter value={receiptId} onChange={setReceiptId} />
            <FieldRow>
              <DayFilter label="From" onChange={setFirstDay} />
              <DayFilter
                label="To"
                error={lastDay < firstDay && 'This is before the first day.'}
                onChange={setLastDay}
              />
            </FieldRow>
          </Card>
        }
        empty={{ icon: History, ...(filtered ? NO_MATCH : NO_MOVEMENTS) }}
        renderItem={renderItem}
      />
    </Page>
  );
}
