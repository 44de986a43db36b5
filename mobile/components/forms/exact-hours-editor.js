import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import HoursPicker from './hours-picker';
import { expandGroups, groupIntervals } from '../../utils/schedule';
import Button from '../ui/button';
import Divider from '../ui/divider';

const NEW_GROUP = { days: [], start: '08:00', end: '17:00' };

const ExactHoursEditor = ({ initialIntervals, onChange }) => {
  const { t } = useTranslation();
  // Derived from the intervals, a group would disappear when it has no days or equals another.
  const [groups, setGroups] = useState(() =>
    initialIntervals.length > 0 ? groupIntervals(initialIntervals) : [NEW_GROUP],
  );

  const changeGroups = (changedGroups) => {
    setGroups(changedGroups);
    onChange(expandGroups(changedGroups));
  };

  const replaceGroup = (groupIndex, replacement) =>
    changeGroups(groups.map((group, index) => (index === groupIndex ? replacement : group)));

  const removeGroup = (groupIndex) =>
    changeGroups(groups.filter((_, index) => index !== groupIndex));

  return (
    <>
      {groups.map((group, index) => (
        <Fragment key={index}>
          <HoursPicker value={group} onChange={(value) => replaceGroup(index, value)} />
          {groups.length > 1 && (
            <>
              <Button
                compact
                variant="secondary"
                icon="trash-outline"
                label={t('profile.schedule.removeHours')}
                onPress={() => removeGroup(index)}
              />
              <Divider />
            </>
          )}
        </Fragment>
      ))}
      <Button
        compact
        variant="tint"
        icon="add"
        label={t('profile.schedule.addHours')}
        onPress={() => setGroups([...groups, NEW_GROUP])}
      />
    </>
  );
};

export default ExactHoursEditor;
