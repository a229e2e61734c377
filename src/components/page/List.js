import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Empty from '../feedback/Empty';
import Loading from '../feedback/Loading';
import Notice from '../feedback/Notice';
import NoData from './NoData';
import usePullToRefresh from './usePullToRefresh';

// Otherwise a row added at the top stays out of sight.
const FOLLOW_THE_TOP = { disabled: true };

// As on a phone; a browser's default is twice this.
const DRAWN_AHEAD = 250;
// A screenful at once. By default the first rows are drawn and measured in twos.
const FIRST_ROWS = { initialDrawBatchSize: 8 };

// A row is drawn again only when its item or `renderItem` is another one, so a
// long list gives a memoised `renderItem`.
export default function List({
  query,
  renderItem,
  keyOf = item => item.id,
  header,
  empty,
  flush,
}) {
  const refreshControl = usePullToRefresh(query);
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const renderRow = useCallback(
    ({ item, index }) => (
      <View style={!flush && styles.item}>{renderItem(item, index)}</View>
    ),
    [renderItem, flush],
  );
  const loadMore = () => hasNextPage && !isFetching && fetchNextPage();
  const more =
    error && !isFetching ? (
      <Notice
        tone="waiting"
        message="The rest did not load."
        action={{ label: 'Try again', onPress: loadMore }}
      />
    ) : (
      isFetching && <Loading />
    );

  return (
    <View style={styles.list}>
      <FlashList
        data={data?.items}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListHeaderComponent={
          header ? <View style={styles.item}>{header}</View> : null
        }
        ListEmptyComponent={
          data ? <Empty {...empty} /> : <NoData query={query} />
        }
        ListFooterComponent={
          <View style={styles.item}>{!!hasNextPage && more}</View>
        }
        drawDistance={DRAWN_AHEAD}
        overrideProps={FIRST_ROWS}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { gap: space.md, paddingHorizontal: space.md, paddingTop: space.md },
});
