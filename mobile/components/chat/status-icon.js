import { useTranslation } from 'react-i18next';

import AccessibleView from '../ui/accessible-view';
import Icon from '../ui/icon';

const ICONS = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  refused: 'alert-circle',
};

const StatusIcon = ({ status, color, readColor }) => {
  const { t } = useTranslation();
  const statusColors = { queued: color, sent: color, read: readColor, refused: 'dangerText' };

  return (
    <AccessibleView role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon name={ICONS[status]} size={15} color={statusColors[status]} />
    </AccessibleView>
  );
};

export default StatusIcon;
