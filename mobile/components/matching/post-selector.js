import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { formatPostTitle } from '../../utils/post-title';
import Card from '../ui/card';
import Icon from '../ui/icon';
import IconTile from '../ui/icon-tile';
import SelectSheet from '../ui/select-sheet';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

const PostSelector = ({ posts, selectedPost, onSelect }) => {
  const { t } = useTranslation();
  const { clock, formatSchedule, formatWageRange, formatWeekdays } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedTitle = formatPostTitle(selectedPost, t);
  // Hours on the Ethiopian clock would take two more lines above the list.
  const selectedSchedule =
    clock === 'ethiopian'
      ? formatWeekdays(selectedPost.schedule.map(({ day }) => day))
      : formatSchedule(selectedPost.schedule);

  const formatBudget = (post) => formatWageRange(post.budgetMin, post.budgetMax);

  return (
    <>
      <Card
        aria-label={`${t('matching.selectPost')} ${selectedTitle}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.selector}
      >
        <IconTile service={selectedPost.services[0]} />
        <View style={styles.labels}>
          <Text variant="label">{selectedTitle}</Text>
          <WrappingRow style={styles.terms}>
            <Text variant="caption">{selectedSchedule}</Text>
            <Text variant="caption" weight="semibold">
              {formatBudget(selectedPost)}
            </Text>
          </WrappingRow>
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Card>
      <SelectSheet
        visible={isSheetOpen}
        title={t('matching.selectPost')}
        options={posts.map((post) => ({
          value: post.id,
          label: formatPostTitle(post, t),
          subtitle: `${formatSchedule(post.schedule)}\n${formatBudget(post)}`,
        }))}
        value={selectedPost.id}
        onChange={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  selector: { alignItems: 'center', flexDirection: 'row', padding: SPACING.md },
  labels: { flex: 1 },
  terms: { rowGap: 0 },
});

export default PostSelector;
