import { useTranslation } from 'react-i18next';

import ProfileIdentity from '../../components/profile/detail/profile-identity';
import UnderReviewBanner from '../../components/safety/under-review-banner';
import AvailabilitySwitch from '../../components/settings/availability-switch';
import OwnStatistics from '../../components/settings/own-statistics';
import Button from '../../components/ui/button';
import ButtonRow from '../../components/ui/button-row';
import Card from '../../components/ui/card';
import Header from '../../components/ui/header';
import IconButton from '../../components/ui/icon-button';
import ListRow from '../../components/ui/list-row';
import QueryRefreshControl from '../../components/ui/query-refresh-control';
import Screen from '../../components/ui/screen';
import VerificationBanner from '../../components/verification/verification-banner';
import { useFormatters } from '../../hooks/use-formatters';
import { useMe } from '../../hooks/use-me';
import { useRefetchOnFocus } from '../../hooks/use-refetch-on-focus';

const formatRating = ({ ratingAvg, ratingCount }, t) =>
  ratingCount > 0
    ? [
        t('reviews.starCount', { stars: ratingAvg.toFixed(1) }),
        t('profile.detail.reviewCount', { count: ratingCount }),
      ].join(' · ')
    : t('reviews.list.emptyTitle');

const MeScreen = ({ navigation: { navigate } }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useMe();
  const { data: me } = query;
  const isVerified = me.verification === 'verified';
  const openSettings = () => navigate('Settings');
  useRefetchOnFocus(query);

  const header = (
    <Header
      title={t('settings.me.title')}
      color="onCover"
      background="cover"
      right={
        <IconButton
          icon="settings-outline"
          color="onCover"
          label={t('settings.title')}
          onPress={openSettings}
        />
      }
    />
  );

  return (
    <Screen
      scrollable
      topColor="cover"
      header={header}
      refreshControl={<QueryRefreshControl query={query} />}
    >
      <ProfileIdentity profile={{ ...me.profile, isVerified }} />
      <UnderReviewBanner />
      <VerificationBanner />
      <OwnStatistics me={me} />
      <ButtonRow>
        <Button
          compact
          icon="create"
          label={t('settings.me.editProfile')}
          onPress={() => navigate('ProfileEdit')}
        />
        <Button
          compact
          variant="tint"
          icon="eye"
          label={t('settings.me.viewProfile')}
          onPress={() => navigate('ProfileDetail', { userId: me.id })}
        />
      </ButtonRow>
      {me.role === 'helper' && <AvailabilitySwitch me={me} />}
      <Card list>
        {isVerified && (
          <ListRow
            icon="shield-checkmark"
            tone="primary"
            title={t('settings.me.verified')}
            subtitle={formatDate(me.verifiedAt)}
            onPress={() => navigate('Verification')}
          />
        )}
        <ListRow
          icon="star"
          tone="warning"
          title={t('reviews.list.ownTitle')}
          subtitle={formatRating(me.profile, t)}
          onPress={() => navigate('UserReviews', { userId: me.id })}
        />
        <ListRow
          icon="settings"
          title={t('settings.title')}
          subtitle={t('settings.me.settingsSummary')}
          onPress={openSettings}
        />
      </Card>
    </Screen>
  );
};

export default MeScreen;
