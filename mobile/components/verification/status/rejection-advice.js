import { useTranslation } from 'react-i18next';

import { REJECTIONS, TIP_ICONS } from '../../../constants/verification';
import SupportContact from '../../system/support-contact';
import Card from '../../ui/card';
import ListRow from '../../ui/list-row';

const RejectionAdvice = ({ reason, title }) => {
  const { t } = useTranslation();
  const { tips, needsSupport } = REJECTIONS[reason];

  return (
    <>
      <Card list title={title}>
        {tips.map((tip) => (
          <ListRow
            key={tip}
            icon={TIP_ICONS[tip]}
            tone="primary"
            title={t(`verification.tips.${tip}.title`)}
            subtitle={t(`verification.tips.${tip}.message`)}
          />
        ))}
      </Card>
      {needsSupport && <SupportContact />}
    </>
  );
};

export default RejectionAdvice;
