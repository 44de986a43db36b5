import { useOwnPosts } from '../../hooks/use-posts';
import ProfileStatistics from '../profile/detail/profile-statistics';

const FamilyStatistics = ({ profile }) => {
  const { data: posts } = useOwnPosts();
  if (!posts) return null;

  const openPosts = posts.filter((post) => post.state === 'open');
  return <ProfileStatistics profile={{ ...profile, openPosts }} />;
};

const OwnStatistics = ({ me }) => {
  const Statistics = me.role === 'family' ? FamilyStatistics : ProfileStatistics;
  return <Statistics profile={{ ...me.profile, role: me.role }} />;
};

export default OwnStatistics;
