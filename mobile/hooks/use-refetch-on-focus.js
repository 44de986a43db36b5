import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches a stale `query` when its screen is focused, because a tab mounts only once. */
export const useRefetchOnFocus = ({ isStale, refetch }) => {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isStale) return undefined;
    return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [isStale, navigation, refetch]);
};
