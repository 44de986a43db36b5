import { useTranslation } from 'react-i18next';

import ActionSheet from './action-sheet';
import { showToast } from '../../stores/toast-store';

const ICONS = { decline: 'close-circle', withdraw: 'arrow-undo', end: 'exit' };

/** Confirms an `action` that puts the connection in a final state: decline, withdraw or end. */
const FinalActionSheet = ({ action, name, ...sheetProps }) => {
  const { t } = useTranslation();

  return (
    <ActionSheet
      destructive
      action={action}
      icon={ICONS[action]}
      title={t(`connections.${action}.title`)}
      message={t(`connections.${action}.message`, { name })}
      confirmLabel={t(`connections.${action}.confirm`)}
      onSuccess={() => showToast(t(`connections.${action}.done`))}
      {...sheetProps}
    />
  );
};

export default FinalActionSheet;
