import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use } from 'react';
import Empty from '../feedback/Empty';
import Loading from '../feedback/Loading';
import { PhoneStatus } from './PhoneStatus';

// Stands in for a query that has no data, and says why.
export default function NoData({ query: { error, refetch } }) {
  const { offline } = use(PhoneStatus);
  const retry = { label: 'Try again', onPress: () => refetch() };
  if (error ? error.unreachable : offline) {
    return (
      <Empty
        icon={WifiOff}
        tone="waiting"
        title="Not on this phone yet"
        message="This needs a connection the first time you open it."
        action={retry}
      />
    );
  }
  if (error) {
    return (
      <Empty
        icon={CircleAlert}
        tone="bad"
        title="This did not load"
        message={error.message}
        action={retry}
      />
    );
  }
  return <Loading />;
}
