import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

// Spins for the user's own pull only, never for a refetch in the background.
export default function usePullToRefresh(query) {
  const [pulled, setPulled] = useState(false);
  if (!query?.refetch) {
    return undefined;
  }

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={refresh}
      colors={[colors.navy]}
      tintColor={colors.slate}
    />
  );
}
