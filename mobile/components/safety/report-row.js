import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { REPORT_STATE_TONES } from '../../constants/safety';
import { useFormatters } from '../../hooks/use-formatters';
import { formatUserName } from '../../utils/user-name';
import Avatar from '../ui/avatar';
import Banner from '../ui/banner';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import Pill from '../ui/pill';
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
      <ListRow
        icon="flag"
        title={reasonLabel}
        subtitle={`${name}\n${formatRelativeTime(createdAt)}`}
        trailing={<Pill tone={tone} label={stateLabel} style={styles.state} />}
        onPress={() => setIsSheetOpen(true)}
      />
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
  state: { maxWidth: '38%' },
  subject: { paddingVertical: 0 },
});

export default ReportRow;
