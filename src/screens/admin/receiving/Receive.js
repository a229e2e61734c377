import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components';
import WorkList from '../receipt-lists/WorkList';

const NONE_EXPECTED = {
  icon: PackagePlus,
  title: 'Nothing waiting to be received',
  message: 'Start a new receipt, or scan a registered box.',
};

export default function Receive({ navigation }) {
  const start = params => navigation.navigate('ReceiveCargo', params);
  return (
    <WorkList
      title="Receive"
      heading="Registered, not received yet"
      statuses={['Registered']}
      screen="ReceiveCargo"
      empty={NONE_EXPECTED}
      onLooseBox={({ id }) => start({ trackingIds: [id] })}
      footer={
        <Button large label="New receipt" icon={Plus} onPress={() => start()} />
      }
    />
  );
}
