import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import FamilyCard from './family-card';
import PostCover, { COVER_PICTURE_SIZE } from './post-cover';
import PostFacts from './post-facts';
import { useFormatters } from '../../hooks/use-formatters';
import { formatPostTitle } from '../../utils/post-title';
import { countWeeklyHours } from '../../utils/schedule';
import MatchBreakdown from '../matching/match-breakdown';
import AvailabilitySummary from '../profile/availability-summary';
import ServicePills from '../profile/service-pills';
import Card from '../ui/card';
import IconTile from '../ui/icon-tile';
import Text from '../ui/text';

const PostContent = ({ post }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMonthlyWage } = useFormatters();

  return (
    <>
      <PostCover picture={<IconTile service={post.services[0]} size={COVER_PICTURE_SIZE} />}>
        <Text role="heading" variant="subtitle" weight="bold" color="onCover">
          {formatPostTitle(post, t)}
        </Text>
        <Text weight="semibold" color="onCoverSecondary">
          {formatMonthlyWage(post.budgetMin, post.budgetMax)}
        </Text>
      </PostCover>
      <FamilyCard
        family={post.family}
        onPress={() => navigate('ProfileDetail', { userId: post.family.id, postId: post.id })}
      />
      <Card title={t('posts.detail.services')}>
        <ServicePills services={post.services} />
        {post.notes !== '' && <Text color="textSecondary">{post.notes}</Text>}
      </Card>
      <PostFacts post={post} />
      <Card
        title={t('posts.detail.schedule')}
        accessory={t('profile.schedule.weeklyHours', { count: countWeeklyHours(post.schedule) })}
      >
        <AvailabilitySummary intervals={post.schedule} />
      </Card>
      {post.match && <MatchBreakdown match={post.match} viewerRole="helper" />}
    </>
  );
};

export default PostContent;
