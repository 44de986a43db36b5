import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../constants/theme';
import { CARD_FORMAT, SELFIE_FORMAT } from '../../../constants/verification';
import { useFormatters } from '../../../hooks/use-formatters';
import { useTheme } from '../../../hooks/use-theme';
import { formatIdNumber } from '../../../utils/id-number';
import Card from '../../ui/card';
import Icon from '../../ui/icon';
import ListRow from '../../ui/list-row';
import Pressable from '../../ui/pressable';
import CapturedPhoto from '../capture/captured-photo';

// A width in proportion to the aspect ratio gives the thumbnails of a row the same height.
const Thumbnail = ({ photo, format: { aspectRatio }, ...pressableProps }) => {
  const { colors } = useTheme();

  return (
    <Pressable style={{ flex: aspectRatio }} {...pressableProps}>
      <CapturedPhoto photo={photo} style={[styles.photo, { aspectRatio }]} />
      <View style={[styles.editMark, { backgroundColor: colors.surfaceRaised }]}>
        <Icon name="camera" size={17} />
      </View>
    </Pressable>
  );
};

const SubmissionSummary = ({ identity, photos: [cardPhoto, selfie], disabled, onOpenStep }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openIdentityStep = disabled ? undefined : () => onOpenStep('identity');

  return (
    <>
      <View style={styles.photos}>
        <Thumbnail
          photo={cardPhoto}
          format={CARD_FORMAT}
          aria-label={t('verification.card.photo')}
          disabled={disabled}
          onPress={() => onOpenStep('card')}
        />
        <Thumbnail
          photo={selfie}
          format={SELFIE_FORMAT}
          aria-label={t('verification.selfie.title')}
          disabled={disabled}
          onPress={() => onOpenStep('selfie')}
        />
      </View>
      <Card list>
        <ListRow
          icon="keypad"
          tone="primary"
          title={formatIdNumber(identity.idNumber)}
          subtitle={t('verification.idNumber.label')}
          onPress={openIdentityStep}
        />
        <ListRow
          icon="calendar"
          tone="primary"
          title={formatDate(identity.dob)}
          subtitle={t('verification.identity.dob')}
          onPress={openIdentityStep}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: SPACING.md },
  photo: { borderRadius: RADII.lg, width: '100%' },
  editMark: {
    borderRadius: RADII.full,
    bottom: SPACING.sm,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.25)',
    padding: SPACING.sm,
    position: 'absolute',
    right: SPACING.sm,
  },
});

export default SubmissionSummary;
