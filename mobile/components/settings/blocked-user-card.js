import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnblockUser } from '../../hooks/use-blocks';
import { useFormatters } from '../../hooks/use-formatters';
import { showToast } from '../../stores/toast-store';
import { formatUserName } from '../../utils/user-name';
import Avatar from '../ui/avatar';
import Button from '../ui/button';
import Card from '../ui/card';
import ConfirmSheet from '../ui/confirm-sheet';
import ListRow from '../ui/list-row';

const BlockedUserCard = ({ block }) => {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatUserName(block, t);

  const unblockUser = useUnblockUser({
    onSuccess: () => {
      setIsSheetOpen(false);
      showToast(t('settings.blocked.done', { name }));
    },
  });

  const openSheet = () => {
    unblockUser.reset();
    setIsSheetOpen(true);
  };

  return (
    <>
      <Card style={styles.card}>
        <ListRow
          leading={<Avatar name={block.displayName} size={44} />}
          title={name}
          subtitle={formatRelativeTime(block.createdAt)}
          style={styles.user}
        />
        <Button
          compact
          variant="secondary"
          label={t('settings.blocked.unblock')}
          aria-label={`${t('settings.blocked.unblock')}, ${name}`}
          onPress={openSheet}
          style={styles.button}
        />
      </Card>
      <ConfirmSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon="lock-open"
        title={t('settings.blocked.confirmTitle', { name })}
        message={t('settings.blocked.confirmMessage')}
        confirmLabel={t('settings.blocked.unblock')}
        onConfirm={() => unblockUser.mutate(block.blockedId)}
        pending={unblockUser.isPending}
        error={unblockUser.error}
        requiresNetwork
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  // The name takes the free width, so the button grows only when it wraps to a line of its own.
  user: { flexBasis: 180, flexGrow: 100, paddingVertical: 0 },
  button: { flexGrow: 1 },
});

export default BlockedUserCard;
