import { Page } from '../../../components';
import { useOfflineAsOf } from '../../../store/lookup/hooks';
import SearchBody from './SearchBody';

export default function Search() {
  const asOf = useOfflineAsOf();
  return (
    <Page
      title="Search"
      query={{ data: true, dataUpdatedAt: asOf }}
      scroll={false}
    >
      <SearchBody />
    </Page>
  );
}
