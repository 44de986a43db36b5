import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import ChoiceTile from '../../forms/choice-tile';

const LiveInField = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value: liveIn, onChange },
  } = useController({ control, name: 'liveIn' });

  return (
    <View role="radiogroup" style={styles.row}>
      <ChoiceTile
        role="radio"
        icon="walk"
        tone="teal"
        label={t('profile.liveIn.no')}
        hint={t('profile.liveIn.noHint')}
        selected={!liveIn}
        onPress={() => onChange(false)}
        style={styles.tile}
      />
      <ChoiceTile
        role="radio"
        icon="bed"
        tone="violet"
        label={t('profile.liveIn.yes')}
        hint={t('profile.liveIn.yesHint')}
        selected={liveIn}
        onPress={() => onChange(true)}
        style={styles.tile}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flexBasis: 0 },
});

export default LiveInField;
