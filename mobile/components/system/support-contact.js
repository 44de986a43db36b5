import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSupportContact } from '../../hooks/use-support-contact';
import { usePlatform } from '../../platform/platform-context';
import { showToast } from '../../stores/toast-store';
import Card from '../ui/card';
import IconButton from '../ui/icon-button';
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
    <Card list style={styles.card}>
      <ListRow
        title={supportContact}
        subtitle={t('common.support')}
        trailing={
          <IconButton
            variant="filled"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={copyContact}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
});

export default SupportContact;
