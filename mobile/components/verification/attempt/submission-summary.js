import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../constants/theme';
import { CARD_FORMAT, SELFIE_FORMAT } from '../../../constants/verification';
import { useFormatters } from '../../../hooks/use-formatters';
import { formatIdNumber } from '../../../utils/id-number';
import Card from '../../ui/card';
import Icon from '../../ui/icon';
import ListRow from '../../ui/list-row';
import Pressable from '../../ui/pressable';
import Text from '../../ui/text';
import CapturedPhoto from '../capture/captured-photo';

const PhotoButton = ({ label, photos, format: { aspectRatio }, disabled, onPress }) => (
  <Pressable aria-label={label} disabled={disabled} onPress={onPress} style={styles.photoButton}>
    <View style={styles.row}>
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      {!disabled && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    </View>
    <View style={styles.row}>
      {photos.map((photo) => (
        <CapturedPhoto key={photo.uri} photo={photo} style={[styles.photo, { aspectRatio }]} />
      ))}
    </View>
  </Pressable>
);

const SubmissionSummary = ({
  identity,
  photos: [cardPhoto, ...selfiePhotos],
  disabled,
  onOpenStep,
}) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openIdentityStep = disabled ? undefined : () => onOpenStep('identity');

  return (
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
      <PhotoButton
        label={t('verification.card.photo')}
        photos={[cardPhoto]}
        format={CARD_FORMAT}
        disabled={disabled}
        onPress={() => onOpenStep('card')}
      />
      <PhotoButton
        label={t('verification.selfie.title')}
        photos={selfiePhotos}
        format={SELFIE_FORMAT}
        disabled={disabled}
        onPress={() => onOpenStep('selfie')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  photoButton: { gap: SPACING.sm, paddingBottom: SPACING.lg, paddingTop: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  photo: { borderRadius: RADII.md, flex: 1 },
});

export default SubmissionSummary;
