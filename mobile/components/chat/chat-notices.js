import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import PhonePanel from './phone-panel';
import { SPACING } from '../../constants/theme';
import { useMe } from '../../hooks/use-me';
import { dismissTip, useChatStore } from '../../stores/chat-store';
import Banner from '../ui/banner';

const MIN_HEIGHT_FOR_FULL_PANEL = 640;

/** The phone sharing panel and the safety tip, which give their space to an open keyboard. */
const ChatNotices = ({ connection }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const isTipDismissed = useChatStore((state) => state.dismissedTips[connection.id]);
  const isWindowShort = height / fontScale < MIN_HEIGHT_FOR_FULL_PANEL;

  return (
    <View style={styles.notices}>
      <PhonePanel connection={connection} compact={isKeyboardOpen || isWindowShort} />
      {connection.isChatOpen && !isTipDismissed && !isKeyboardOpen && (
        <Banner
          tone="warning"
          icon="bulb"
          message={t(`chat.safetyTip.${me.role}`)}
          onDismiss={() => dismissTip(connection.id)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

export default ChatNotices;
