import History from 'lucide-react-native/icons/history';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { inWords } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import {
  Button,
  Card,
  Empty,
  Row,
  Rows,
  SectionTitle,
} from '../../../components';
import { usePhoneChanges } from '../../../store/lookup/hooks';
import { phoneCatalogue } from '../../../store/lookup/state';
import { serverId } from '../../../store/queue/aliases';
import { keepLookups, useRecentLookups } from './recent';

const asItIsNow = ({ type, record }) => ({
  type,
  record: phoneCatalogue().find(type, serverId(record.id)) ?? record,
});

export default function RecentLookups({ onOpen }) {
  usePhoneChanges();
  const lookups = useRecentLookups().map(asItIsNow);

  if (!lookups.length) {
    return (
      <Empty
        icon={ScanSearch}
        title="Find any box"
        message="Scan its label, or type a receipt number, a tracking number or just the last four characters."
      />
    );
  }
  return (
    <>
      <SectionTitle title="Recent" />
      <Card>
        <Rows>
          {lookups.map(({ type, record }, at) => (
            <Row
              key={at}
              icon={History}
              title={record.serial ?? receiptName(record)}
              right={record.status && inWords(record.status)}
              chevron={false}
              onPress={() => onOpen({ type, record })}
            />
          ))}
        </Rows>
      </Card>
      <Button
        kind="text"
        label="Clear recent"
        onPress={() => keepLookups([])}
      />
    </>
  );
}
