import { useTranslation } from 'react-i18next';

import MatchCard from './match-card';
import MonthlyWage from './monthly-wage';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { listMismatches } from '../../utils/mismatches';
import { formatPostTitle } from '../../utils/post-title';
import PostPicture from '../posts/post-picture';
import PostTerms from '../posts/post-terms';
import Pill from '../ui/pill';
import RatingSummary from '../ui/rating-summary';
import Text from '../ui/text';
import VerifiedBadge from '../ui/verified-badge';
import WrappingRow from '../ui/wrapping-row';

const JobCard = ({ match: { post, family, score, distanceKm, scoreBreakdown }, onPress }) => {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const mismatches = listMismatches(
    { scoreBreakdown, isLiveIn: post.liveIn, viewerRole: 'helper' },
    t,
  );

  return (
    <MatchCard
      picture={!isNarrowWindow && <PostPicture post={post} />}
      title={formatPostTitle(post, t)}
      details={
        <>
          <Text variant="secondary" color="text" numberOfLines={1}>
            {family.displayName}
          </Text>
          <RatingSummary average={family.ratingAvg} count={family.ratingCount} />
        </>
      }
      score={score}
      footer={
        <>
          <MonthlyWage min={post.budgetMin} max={post.budgetMax} />
          <VerifiedBadge />
        </>
      }
      onPress={onPress}
    >
      <PostTerms post={post} distanceKm={distanceKm} />
      {mismatches.length > 0 && (
        <WrappingRow>
          {mismatches.map((mismatch) => (
            <Pill key={mismatch.label} tone="warning" {...mismatch} />
          ))}
        </WrappingRow>
      )}
    </MatchCard>
  );
};

export default JobCard;
