import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/use-formatters';
import { formatPostTitle } from '../../../utils/post-title';
import Card from '../../ui/card';
import EmptyState from '../../ui/empty-state';
import IconTile from '../../ui/icon-tile';
import ListRow from '../../ui/list-row';

const OpenPosts = ({ posts, isOwnProfile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonthlyWage, formatSchedule } = useFormatters();

  if (posts.length === 0) {
    return (
      <Card>
        <EmptyState compact illustration="noJobs" title={t('profile.detail.noOpenPosts')} />
      </Card>
    );
  }

  const openPost = (postId) =>
    navigation.navigate(isOwnProfile ? 'PostEditor' : 'PostDetail', { postId });

  return (
    <Card list title={t('profile.detail.openPosts')}>
      {posts.map((post) => (
        <ListRow
          key={post.id}
          leading={<IconTile service={post.services[0]} size={48} />}
          title={formatPostTitle(post, t)}
          subtitle={[
            formatSchedule(post.schedule),
            formatMonthlyWage(post.budgetMin, post.budgetMax),
          ].join('\n')}
          onPress={() => openPost(post.id)}
        />
      ))}
    </Card>
  );
};

export default OpenPosts;
