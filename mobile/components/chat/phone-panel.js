import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HiddenPhone from './hidden-phone';
import RevealedPhone from './revealed-phone';
import SharePhoneSheet from './share-phone-sheet';
import { useIsOnline } from '../../hooks/use-is-online';
import { getPhoneSharingState } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';

/** `compact` reduces the panel to one row. */
const PhonePanel = ({ connection, compact }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hadBothSharedAtMount] = useState(
    connection.hasSharedPhone && connection.otherHasSharedPhone,
  );
  const isOnline = useIsOnline();
  const sharingState = getPhoneSharingState(connection, isOnline);
  if (!sharingState) return null;

  const name = formatUserName(connection.otherUser, t);

  return (
    <>
      {sharingState === 'revealed' ? (
        <RevealedPhone
          phone={connection.otherPhone}
          compact={compact}
          isNew={!hadBothSharedAtMount}
        />
      ) : (
        <HiddenPhone
          sharingState={sharingState}
          name={name}
          compact={compact}
          onShare={connection.hasSharedPhone ? undefined : () => setIsSheetVisible(true)}
        />
      )}
      <SharePhoneSheet
        connectionId={connection.id}
        name={name}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default PhonePanel;
