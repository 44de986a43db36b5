import { useTranslation } from 'react-i18next';

import ActionSheet from '../connections/action-sheet';
import Card from '../ui/card';
import IconLabel from '../ui/icon-label';

const SharePhoneSheet = ({ name, ...sheetProps }) => {
  const { t } = useTranslation();

  return (
    <ActionSheet
      action="share-phone"
      icon="call"
      title={t('chat.phone.confirm.title')}
      message={t('chat.phone.confirm.message', { name })}
      confirmLabel={t('chat.phone.confirm.submit')}
      {...sheetProps}
    >
      <Card>
        <IconLabel icon="alert-circle" color="text" label={t('chat.phone.confirm.permanent')} />
        <IconLabel icon="people" color="text" label={t('chat.phone.confirm.mutual')} />
        <IconLabel icon="eye-off" color="text" label={t('chat.phone.confirm.afterEnd')} />
      </Card>
    </ActionSheet>
  );
};

export default SharePhoneSheet;
