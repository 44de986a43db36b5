import { useTranslation } from 'react-i18next';

import HelperDetails from './helper-details';
import ProfileIdentity from './profile-identity';
import ProfileStatistics from './profile-statistics';
import { useFormatters } from '../../../hooks/use-formatters';
import RecentReviews from '../../reviews/recent-reviews';
import Banner from '../../ui/banner';
import Text from '../../ui/text';

const ProfileContent = ({ profile, postId, isOwnProfile }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isHelper = profile.role === 'helper';

  return (
    <>
      <ProfileIdentity profile={profile} showsDistance={!isOwnProfile} />
      {isOwnProfile && <Banner icon="eye" message={t('profile.detail.ownProfile')} />}
      {isHelper && !profile.isAvailable && (
        <Banner tone="warning" icon="pause-circle" message={t('profile.detail.unavailable')} />
      )}
      <ProfileStatistics profile={profile} />
      {isHelper && <HelperDetails profile={profile} />}
      <RecentReviews userId={profile.id} ratingCount={profile.ratingCount} />
      <Text variant="caption" align="center">
        {t('profile.detail.memberSince', { date: formatDate(profile.memberSince) })}
      </Text>
    </>
  );
};

export default ProfileContent;
