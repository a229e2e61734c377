import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

export const DETAIL_SCREENS = {
  receipt: 'ReceiptDetail',
  tracking: 'TrackingDetail',
};

/** Whether the screen in front is a result that was opened straight from this tab. */
export function useShowsResult() {
  const tabs = useNavigation();
  const { key } = useRoute();
  const subscribe = useCallback(
    onChange => tabs.getParent().addListener('state', onChange),
    [tabs],
  );

  return useSyncExternalStore(subscribe, () => {
    const [, ...above] = tabs.getParent().getState().routes;
    const { routes, index } = tabs.getState();
    return (
      routes[index].key === key &&
      above.length === 1 &&
      Object.values(DETAIL_SCREENS).includes(above[0].name)
    );
  });
}
