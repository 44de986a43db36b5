import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { buildMatchParts } from '../../utils/match-parts';
import { formatPostTitle } from '../../utils/post-title';
import Banner from '../ui/banner';
import Card from '../ui/card';
import ProgressBar from '../ui/progress-bar';
import ScoreRing from '../ui/score-ring';
import Text from '../ui/text';

const MIN_STRONG_FRACTION = 0.75;

const MatchPart = ({ part: { name, fraction, description }, note }) => {
  const { t } = useTranslation();
  const label = t(`profile.match.parts.${name}`);

  return (
    <View style={styles.part}>
      <View style={styles.partLabels}>
        <Text variant="label">{label}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <ProgressBar
        label={label}
        progress={fraction}
        color={fraction >= MIN_STRONG_FRACTION ? 'primary' : 'amber'}
      />
      {note && (
        <Text variant="tag" color="warningText">
          {note}
        </Text>
      )}
    </View>
  );
};

/** `post` is optional and names the post that the score refers to. */
const MatchBreakdown = ({ match, post, viewerRole }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { missingServices, isLiveInEqual } = match.scoreBreakdown;

  const missingServicesNote =
    missingServices.length > 0 &&
    t(`profile.match.missingServices.${viewerRole}`, {
      services: missingServices
        .map((service) => t(`services.${service}`))
        .join(t('format.listSeparator')),
    });

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('profile.match.title')}
          </Text>
          {post && (
            <Text variant="secondary">
              {t('profile.match.forPost', { title: formatPostTitle(post, t) })}
            </Text>
          )}
        </View>
        <ScoreRing score={match.score} />
      </View>
      {buildMatchParts(match, { viewerRole, t, formatDistance }).map((part) => (
        <MatchPart
          key={part.name}
          part={part}
          note={part.name === 'services' && missingServicesNote}
        />
      ))}
      {!isLiveInEqual && (
        <Banner tone="warning" icon="bed" message={t('profile.match.liveInCap')} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  part: { gap: 6 },
  partLabels: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default MatchBreakdown;
