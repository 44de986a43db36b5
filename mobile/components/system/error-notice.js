import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { getErrorMessage } from '../../utils/error-message';
import Banner from '../ui/banner';

const MINUTE_MS = 60_000;

// Times are shown without seconds, and a retry at the truncated minute would be refused again.
const roundUpToMinute = (timestamp) =>
  new Date(Math.ceil(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS).toISOString();

const ErrorNotice = ({ error }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!error) return null;

  const lines = [getErrorMessage(error, t)];
  if (error.retryAt) {
    lines.push(t('common.retryAt', { time: formatDateTime(roundUpToMinute(error.retryAt)) }));
  }
  return <Banner tone="danger" message={lines.join('\n')} />;
};

export default ErrorNotice;
