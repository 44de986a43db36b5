import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import Button from '../ui/button';
import Sheet from '../ui/sheet';
import Text from '../ui/text';

/** Presents `Spinner`, an inline 24-hour picker, and echoes its time on the Ethiopian clock. */
const TimePickerSheet = ({ Spinner, visible, title, value, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [draftTime, setDraftTime] = useState(null);
  if (!visible && draftTime) setDraftTime(null);
  const time = draftTime ?? value;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={<Button label={t('format.timeField.confirm')} onPress={() => onConfirm(time)} />}
    >
      <Spinner value={time} onChange={setDraftTime} />
      <Text variant="heading" color="primaryText" align="center">
        {t('format.timeField.clocks.ethiopian', { time: formatTime(time, { clock: 'ethiopian' }) })}
      </Text>
    </Sheet>
  );
};

export default TimePickerSheet;
