import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '../constants/query-keys';
import { fetchConfig } from '../services/config-service';

/** Returns the operator's support contact, or undefined until it has loaded. */
export const useSupportContact = () =>
  useQuery({ queryKey: QUERY_KEYS.config, queryFn: fetchConfig }).data?.supportContact;
