import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from './button';
import ListRow from './list-row';
import Sheet from './sheet';

const MenuSheet = ({ visible, onClose, title, items }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={<Button label={t('ui.cancel')} variant="secondary" onPress={() => onClose()} />}
    >
      <View>
        {items.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default MenuSheet;
