import { useTranslation } from 'react-i18next';

import { useAreaName } from '../../hooks/use-area-name';
import { useFormatters } from '../../hooks/use-formatters';
import { getToday } from '../../utils/calendar';
import Card from '../ui/card';
import ListRow from '../ui/list-row';

const PostFacts = ({ post: { areaName, liveIn, startDate, match } }) => {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const formatAreaName = useAreaName();
  const locationParts = [formatAreaName(areaName), match && formatDistance(match.distanceKm)];

  return (
    <Card list>
      <ListRow
        accessible
        icon="location"
        tone="primary"
        title={locationParts.filter(Boolean).join(' · ')}
        subtitle={liveIn ? t('profile.liveIn.yes') : t('profile.liveIn.no')}
      />
      <ListRow
        accessible
        icon="calendar"
        tone="primary"
        title={startDate > getToday() ? formatDate(startDate) : t('posts.detail.startsNow')}
        subtitle={t('posts.editor.startDate')}
      />
    </Card>
  );
};

export default PostFacts;
