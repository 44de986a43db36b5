import { useTranslation } from 'react-i18next';

import { SERVICE_TONES } from '../../constants/services';
import Pill from '../ui/pill';
import WrappingRow from '../ui/wrapping-row';

const ServicePills = ({ services }) => {
  const { t } = useTranslation();

  return (
    <WrappingRow>
      {services.map((service) => (
        <Pill
          key={service}
          service={service}
          tone={SERVICE_TONES[service]}
          label={t(`services.${service}`)}
        />
      ))}
    </WrappingRow>
  );
};

export default ServicePills;
