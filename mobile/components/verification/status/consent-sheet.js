import { useTranslation } from 'react-i18next';

import Button from '../../ui/button';
import Card from '../../ui/card';
import ListRow from '../../ui/list-row';
import Sheet from '../../ui/sheet';

const TERM_ICONS = {
  purpose: 'shield-checkmark',
  audience: 'eye-off',
  retention: 'trash',
  storage: 'lock-closed',
};

const ConsentSheet = ({ visible, onAgree, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('verification.consent.title')}
      footer={<Button icon="checkmark" label={t('verification.consent.agree')} onPress={onAgree} />}
    >
      <Card list>
        {Object.entries(TERM_ICONS).map(([term, icon]) => (
          <ListRow
            key={term}
            icon={icon}
            tone="primary"
            title={t(`verification.consent.terms.${term}.title`)}
            subtitle={t(`verification.consent.terms.${term}.message`)}
          />
        ))}
      </Card>
    </Sheet>
  );
};

export default ConsentSheet;
