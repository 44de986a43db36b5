import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import HiddenPhone from './hidden-phone';
import RevealedPhone from './revealed-phone';
import SharePhoneSheet from './share-phone-sheet';
import { useIsChatCompact } from './use-is-chat-compact';
import { SPACING } from '../../constants/theme';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { useIsOnline } from '../../hooks/use-is-online';
import { getPhoneSharingState } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';
import FontScaleLimit from '../ui/font-scale-limit';

// In a shorter window, the keyboard and one row would leave no height for a message.
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 640;

/** The area pinned above the messages. `children` follow the phone number's card. */
const PhonePanel = ({ connection, children }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hadBothSharedAtMount] = useState(
    connection.hasSharedPhone && connection.otherHasSharedPhone,
  );
  const isCompact = useIsChatCompact();
  const isKeyboardOpen = useIsKeyboardOpen();
  const fitsAboveKeyboard = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_KEYBOARD;
  const isOnline = useIsOnline();
  const sharingState = getPhoneSharingState(connection, isOnline);
  if (!sharingState) return null;

  const name = formatUserName(connection.otherUser, t);

  return (
    <View style={[styles.panel, isKeyboardOpen && !fitsAboveKeyboard && styles.hidden]}>
      <FontScaleLimit>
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
      </FontScaleLimit>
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
  hidden: { display: 'none' },
});

export default PhonePanel;
