import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProfileCover, { COVER_AVATAR_SIZE } from './profile-cover';
import { SPACING } from '../../../constants/theme';
import { useAreaName } from '../../../hooks/use-area-name';
import { useFormatters } from '../../../hooks/use-formatters';
import IconLabel from '../../ui/icon-label';
import Pill from '../../ui/pill';
import Text from '../../ui/text';
import WrappingRow from '../../ui/wrapping-row';
import ExplainedVerifiedBadge from '../explained-verified-badge';
import UserAvatar from '../user-avatar';

const ProfileIdentity = ({ profile, showsDistance }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const formatAreaName = useAreaName();
  const areaName = formatAreaName(profile.areaName);

  return (
    <>
      <ProfileCover>
        <UserAvatar user={profile} size={COVER_AVATAR_SIZE} />
      </ProfileCover>
      <View style={styles.labels}>
        <Text role="heading" variant="title" align="center">
          {profile.displayName}
        </Text>
        <WrappingRow style={styles.row}>
          {profile.isVerified ? (
            <ExplainedVerifiedBadge />
          ) : (
            <Pill tone="warning" icon="shield-outline" label={t('profile.detail.unverified')} />
          )}
          <IconLabel
            icon="location-outline"
            label={showsDistance ? `${areaName} · ${formatDistance(profile.distanceKm)}` : areaName}
          />
        </WrappingRow>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  labels: { gap: 6, marginBottom: SPACING.xs },
  row: { justifyContent: 'center' },
});

export default ProfileIdentity;
