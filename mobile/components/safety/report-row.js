import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_REASONS, REPORT_STATE_TONES } from '../../constants/safety';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { formatUserName } from '../../utils/user-name';
import Avatar from '../ui/avatar';
import Banner from '../ui/banner';
import Card from '../ui/card';
import Icon from '../ui/icon';
import IconTile from '../ui/icon-tile';
import ListRow from '../ui/list-row';
import Pill from '../ui/pill';
import Pressable from '../ui/pressable';
import Sheet from '../ui/sheet';
import Text from '../ui/text';

const STATE_ICONS = { open: 'time', actioned: 'checkmark-circle', dismissed: 'archive' };

const ReportRow = ({ report: { subjectName, reason, details, state, createdAt } }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatUserName({ displayName: subjectName }, t);
  const reasonLabel = t(`safety.reasons.${reason}.title`);
  const stateLabel = t(`safety.states.${state}.label`);
  const tone = REPORT_STATE_TONES[state];

  return (
    <>
      <Pressable onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <IconTile {...REPORT_REASONS[reason]} />
        <View style={styles.labels}>
          <Text weight="semibold">{reasonLabel}</Text>
          <Text variant="secondary">{`${name} · ${formatRelativeTime(createdAt)}`}</Text>
          <Pill tone={tone} icon={STATE_ICONS[state]} label={stateLabel} style={styles.state} />
        </View>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </Pressable>
      <Sheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={reasonLabel}>
        <ListRow
          leading={<Avatar name={subjectName} size={44} />}
          title={name}
          subtitle={formatDateTime(createdAt)}
          style={styles.subject}
        />
        <Banner
          tone={tone}
          icon={STATE_ICONS[state]}
          title={stateLabel}
          message={t(`safety.states.${state}.message`)}
        />
        {details ? (
          <Card>
            <Text>{details}</Text>
          </Card>
        ) : null}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  labels: { flex: 1 },
  state: { alignSelf: 'flex-start', marginTop: 6 },
  subject: { paddingVertical: 0 },
});

export default ReportRow;
