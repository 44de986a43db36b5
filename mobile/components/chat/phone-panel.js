import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HiddenPhone from './hidden-phone';
import RevealedPhone from './revealed-phone';
import SharePhoneSheet from './share-phone-sheet';
import { useIsChatCompact } from './use-is-chat-compact';
import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/use-is-online';
import { getPhoneSharingState } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';

/** The area pinned above the messages. `children` follow the phone number's card. */
const PhonePanel = ({ connection, children }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hadBothSharedAtMount] = useState(
    connection.hasSharedPhone && connection.otherHasSharedPhone,
  );
  const isCompact = useIsChatCompact();
  const isOnline = useIsOnline();
  const sharingState = getPhoneSharingState(connection, isOnline);
  if (!sharingState) return null;

  const name = formatUserName(connection.otherUser, t);

  return (
    <View style={styles.panel}>
      {sharingState === 'revealed' ? (
        <RevealedPhone
          phone={connection.otherPhone}
          compact={isCompact}
          isNew={!hadBothSharedAtMount}
        />
      ) : (
        <HiddenPhone
          sharingState={sharingState}
          name={name}
          compact={isCompact}
          onShare={connection.hasSharedPhone ? undefined : () => setIsSheetVisible(true)}
        />
      )}
      {children}
      <SharePhoneSheet
        connectionId={connection.id}
        name={name}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

export default PhonePanel;
