import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useCountdown } from '../../hooks/use-countdown';
import Button from '../ui/button';
import IconLabel from '../ui/icon-label';

const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Counts down to the timestamp `resendAt`, then offers a new code. */
const ResendButton = ({ resendAt, ...buttonProps }) => {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAt);

  return (
    <View style={styles.row}>
      {remainingSeconds > 0 ? (
        <IconLabel
          icon="time-outline"
          label={t('auth.code.resendIn', { countdown: formatCountdown(remainingSeconds) })}
        />
      ) : (
        <Button
          variant="secondary"
          compact
          icon="refresh"
          label={t('auth.code.resend')}
          {...buttonProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'center', minHeight: SIZES.touchTarget },
});

export default ResendButton;
