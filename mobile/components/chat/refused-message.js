import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import MessageBubble from './message-bubble';
import { SPACING } from '../../constants/theme';
import { removeMessage, requeueMessage } from '../../stores/outbox-store';
import ErrorNotice from '../system/error-notice';
import Button from '../ui/button';
import IconLabel from '../ui/icon-label';
import Pressable from '../ui/pressable';
import Sheet from '../ui/sheet';

const RefusedMessage = ({ message, canRetry }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Pressable onPress={() => setIsSheetVisible(true)}>
        <MessageBubble message={message} variant="refused" />
        <IconLabel
          icon="alert-circle"
          color="dangerText"
          label={t('chat.status.refused')}
          style={styles.status}
        />
      </Pressable>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('chat.status.refused')}
        footer={
          <>
            {canRetry && (
              <Button
                label={t('chat.refused.retry')}
                icon="refresh"
                onPress={() => requeueMessage(message)}
              />
            )}
            <Button
              label={t('chat.refused.delete')}
              icon="trash"
              variant="dangerOutline"
              onPress={() => removeMessage(message)}
            />
          </>
        }
      >
        <ErrorNotice error={{ code: message.errorCode }} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-end', paddingVertical: SPACING.xs },
});

export default RefusedMessage;
