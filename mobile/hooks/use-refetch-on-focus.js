import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches a stale `query` on each return to its screen, which stays mounted meanwhile. */
export const useRefetchOnFocus = ({ isStale, refetch }) => {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isStale) return undefined;
    return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [isStale, navigation, refetch]);
};
