import { useTranslation } from 'react-i18next';

import MatchCard from './match-card';
import MonthlyWage from './monthly-wage';
import { useAreaName } from '../../hooks/use-area-name';
import { useFormatters } from '../../hooks/use-formatters';
import { listMismatches } from '../../utils/mismatches';
import UserAvatar from '../profile/user-avatar';
import IconLabel from '../ui/icon-label';
import Pill from '../ui/pill';
import RatingSummary from '../ui/rating-summary';
import VerifiedBadge from '../ui/verified-badge';
import WrappingRow from '../ui/wrapping-row';

const HelperCard = ({ match: { helper, score, distanceKm, scoreBreakdown }, onPress }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const formatAreaName = useAreaName();
  const { matchedServices } = scoreBreakdown;
  const servicesMatchedFirst = [...new Set([...matchedServices, ...helper.services])];
  const mismatches = listMismatches(
    { scoreBreakdown, isLiveIn: helper.liveIn, viewerRole: 'family' },
    t,
  );

  return (
    <MatchCard
      picture={<UserAvatar user={helper} size={52} />}
      title={helper.displayName}
      details={
        <>
          <VerifiedBadge />
          <RatingSummary average={helper.ratingAvg} count={helper.ratingCount} />
        </>
      }
      score={score}
      footer={
        <>
          <MonthlyWage min={helper.wageMin} max={helper.wageMax} />
          <IconLabel
            icon="location-outline"
            label={`${formatAreaName(helper.areaName)} · ${formatDistance(distanceKm)}`}
          />
        </>
      }
      onPress={onPress}
    >
      <WrappingRow>
        {servicesMatchedFirst.map((service) => (
          <Pill
            key={service}
            service={service}
            label={t(`services.${service}`)}
            tone={matchedServices.includes(service) ? 'primary' : 'neutral'}
          />
        ))}
        {mismatches.map((mismatch) => (
          <Pill key={mismatch.label} tone="warning" {...mismatch} />
        ))}
      </WrappingRow>
    </MatchCard>
  );
};

export default HelperCard;
