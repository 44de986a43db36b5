import { useTranslation } from 'react-i18next';

import CardPanel from './card-panel';
import Button from '../ui/button';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import Sheet from '../ui/sheet';

const IdNumberSheet = ({ visible, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('verification.idNumber.help.title')}
      footer={<Button label={t('verification.idNumber.help.close')} onPress={onClose} />}
    >
      <CardPanel side="back" cardWidth={224} />
      <Card list>
        <ListRow
          icon="checkmark"
          tone="primary"
          title={t('verification.idNumber.help.back.title')}
          subtitle={t('verification.idNumber.help.back.message')}
        />
        <ListRow
          icon="close"
          tone="danger"
          title={t('verification.idNumber.help.front.title')}
          subtitle={t('verification.idNumber.help.front.message')}
        />
      </Card>
    </Sheet>
  );
};

export default IdNumberSheet;
