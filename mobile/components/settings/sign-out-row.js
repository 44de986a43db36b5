import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SignOutSheet from './sign-out-sheet';
import { useMe } from '../../hooks/use-me';
import { useOutboxStore } from '../../stores/outbox-store';
import { formatPhoneNumber } from '../../utils/phone-number';
import Banner from '../ui/banner';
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
      <SignOutSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        message={t('settings.signOut.message')}
        destructive={unsentCount > 0}
      >
        {unsentCount > 0 && (
          <Banner tone="warning" message={t('settings.signOut.unsent', { count: unsentCount })} />
        )}
      </SignOutSheet>
    </>
  );
};

export default SignOutRow;
