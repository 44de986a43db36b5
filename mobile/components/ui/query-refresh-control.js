import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/use-is-online';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';
import { showErrorToast } from '../../stores/toast-store';
import { getErrorMessage } from '../../utils/error-message';

/** On Android, the scroll view passes its style and itself as children in `controlProps`. */
const QueryRefreshControl = ({ query, ...controlProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RefreshControl } = usePlatform();
  const isOnline = useIsOnline();
  // query.isRefetching is also true for background refetches, which must show no indicator.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshQuery = async () => {
    setIsRefreshing(true);
    const { isRefetchError, error } = await query.refetch();
    setIsRefreshing(false);
    if (isRefetchError) showErrorToast(getErrorMessage(error, t));
  };

  return (
    <RefreshControl
      enabled={isOnline}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQuery}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surfaceRaised}
      {...controlProps}
    />
  );
};

export default QueryRefreshControl;
