import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Prompt from './prompt';
import { SPACING } from '../../../constants/theme';
import Button from '../../ui/button';
import Screen from '../../ui/screen';

const PhotoPreview = ({ header, title, message, onAccept, onRetake, children }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      background="surface"
      header={header}
      footer={
        <>
          <Button icon="checkmark" label={t('verification.preview.accept')} onPress={onAccept} />
          <Button
            variant="secondary"
            icon="camera"
            label={t('verification.preview.retake')}
            onPress={onRetake}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <Prompt title={title} message={message} />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, justifyContent: 'center' },
});

export default PhotoPreview;
