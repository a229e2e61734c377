import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { AWAITING_PICK } from '../../../../rules/statuses';
import { useReceipts } from '../../../api/receipts';
import { Card, Row, Rows } from '../../../components';
import { plural } from '../../../utils/format';

function workAhead({ data, hasNextPage }) {
  if (!data) {
    return 'Receipts to locate';
  }
  const { length } = data.items;
  const count = `${plural(length, 'receipt')}${hasNextPage ? ' and more' : ''}`;
  return `${length ? count : 'Nothing'} to locate`;
}

export default function ProcessingLink() {
  const navigation = useNavigation();
  const awaiting = useReceipts({ statuses: AWAITING_PICK, order: 'oldest' });
  return (
    <Card>
      <Rows>
        <Row
          icon={PackageSearch}
          title="Processing"
          detail={workAhead(awaiting)}
          onPress={() => navigation.navigate('Processing')}
        />
      </Rows>
    </Card>
  );
}
