import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/use-me';
import { signOut } from '../../services/auth-service';
import { useOutboxStore } from '../../stores/outbox-store';
import { formatPhoneNumber } from '../../utils/phone-number';
import Banner from '../ui/banner';
import ConfirmSheet from '../ui/confirm-sheet';
import ListRow from '../ui/list-row';

const SignOutRow = () => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const unsentCount = useOutboxStore((state) => state.messages.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('profile.signOut.label')}
        subtitle={formatPhoneNumber(me.phone)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon="log-out"
        title={t('profile.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('profile.signOut.label')}
        onConfirm={signOut}
        destructive={unsentCount > 0}
      >
        {unsentCount > 0 && (
          <Banner tone="warning" message={t('settings.signOut.unsent', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
};

export default SignOutRow;
