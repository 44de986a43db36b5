import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Illustration from '../illustrations/illustration';
import Banner from '../ui/banner';
import Button from '../ui/button';
import Sheet from '../ui/sheet';
import VerifiedBadge from '../ui/verified-badge';

// In a shorter window the illustration would push the warning out of view.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 680;

const ExplainedVerifiedBadge = () => {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <VerifiedBadge onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        onClose={closeSheet}
        title={t('profile.badge.title')}
        footer={<Button label={t('profile.badge.close')} onPress={closeSheet} />}
      >
        {windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
          <View style={styles.illustration}>
            <Illustration name="verified" width={160} />
          </View>
        )}
        <Banner
          icon="shield-checkmark"
          title={t('profile.badge.identityTitle')}
          message={t('profile.badge.identityMessage')}
        />
        <Banner
          tone="warning"
          title={t('profile.badge.limitTitle')}
          message={t('profile.badge.limitMessage')}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});

export default ExplainedVerifiedBadge;
