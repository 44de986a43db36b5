import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SAFETY_TIPS, TIP_IDS_BY_ROLE } from '../../constants/safety-tips';
import { useMe } from '../../hooks/use-me';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import SectionHeading from '../ui/section-heading';
import SegmentedControl from '../ui/segmented-control';

/** Lists the tips of the user's role. A signed-out reader selects the role. */
const TipList = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: me } = useMe();
  const [selectedRole, setSelectedRole] = useState('helper');
  const role = me?.role ?? selectedRole;
  const roleOptions = Object.keys(TIP_IDS_BY_ROLE).map((value) => ({
    value,
    label: t(`safety.roles.${value}`),
  }));

  return (
    <>
      <SectionHeading title={t('safety.tipsHeading')} />
      {!me && <SegmentedControl options={roleOptions} value={role} onChange={setSelectedRole} />}
      <Card list>
        {TIP_IDS_BY_ROLE[role].map((tipId) => (
          <ListRow
            key={tipId}
            icon={SAFETY_TIPS[tipId].icon}
            tone={SAFETY_TIPS[tipId].tone}
            title={t(`safety.tips.${tipId}.title`)}
            subtitle={t(`safety.tips.${tipId}.summary`)}
            onPress={() => navigate('SafetyTip', { tipId, role })}
          />
        ))}
      </Card>
    </>
  );
};

export default TipList;
