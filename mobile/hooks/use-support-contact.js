import { useQuery } from '@tanstack/react-query';

import { fetchConfig } from '../services/config-service';

/** Returns the operator's support contact, or undefined until it has loaded. */
export const useSupportContact = () =>
  useQuery({ queryKey: ['config'], queryFn: fetchConfig }).data?.supportContact;
