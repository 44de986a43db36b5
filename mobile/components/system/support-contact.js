import { useTranslation } from 'react-i18next';

import { useSupportContact } from '../../hooks/use-support-contact';
import { usePlatform } from '../../platform/platform-context';
import { showToast } from '../../stores/toast-store';
import Card from '../ui/card';
import Icon from '../ui/icon';
import ListRow from '../ui/list-row';

/** The contact is free text (a number, an address or a handle), so it is copied, not opened. */
const SupportContact = () => {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const supportContact = useSupportContact();
  if (!supportContact) return null;

  const copyContact = async () => {
    await system.copyText(supportContact);
    showToast(t('common.copied'));
  };

  return (
    <Card list>
      <ListRow
        icon="help-buoy"
        tone="teal"
        title={t('common.support')}
        subtitle={supportContact}
        accessibilityHint={t('common.copy')}
        trailing={<Icon name="copy-outline" color="textSecondary" />}
        onPress={copyContact}
      />
    </Card>
  );
};

export default SupportContact;
