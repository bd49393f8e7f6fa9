import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';

/** Pull to refresh, in the theme's colours. It spins only for the owner's own pull. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const {colors} = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
      />
    )
  );
}
