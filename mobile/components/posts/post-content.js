import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import FamilyCard from './family-card';
import PostCover from './post-cover';
import PostTerms from './post-terms';
import { SERVICE_TONES } from '../../constants/services';
import { useFormatters } from '../../hooks/use-formatters';
import { getToday } from '../../utils/calendar';
import { countWeeklyHours } from '../../utils/schedule';
import MatchBreakdown from '../matching/match-breakdown';
import AvailabilitySummary from '../profile/availability-summary';
import Card from '../ui/card';
import IconLabel from '../ui/icon-label';
import Pill from '../ui/pill';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

const PostContent = ({ post }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const startLabel =
    post.startDate > getToday()
      ? t('posts.detail.startsOn', { date: formatDate(post.startDate) })
      : t('posts.detail.startsNow');

  return (
    <>
      <PostCover post={post} />
      <Card>
        <WrappingRow>
          {post.services.map((service) => (
            <Pill
              key={service}
              service={service}
              tone={SERVICE_TONES[service]}
              label={t(`services.${service}`)}
            />
          ))}
        </WrappingRow>
        <PostTerms post={post} distanceKm={post.match?.distanceKm}>
          <IconLabel icon="calendar-outline" label={startLabel} />
        </PostTerms>
        {post.notes !== '' && <Text>{post.notes}</Text>}
      </Card>
      <FamilyCard
        family={post.family}
        onPress={() => navigate('ProfileDetail', { userId: post.family.id, postId: post.id })}
      />
      {post.match && <MatchBreakdown match={post.match} viewerRole="helper" />}
      <Card
        title={t('posts.detail.schedule')}
        accessory={t('profile.schedule.weeklyHours', { count: countWeeklyHours(post.schedule) })}
      >
        <AvailabilitySummary intervals={post.schedule} />
      </Card>
    </>
  );
};

export default PostContent;
