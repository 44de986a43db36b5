import { useTranslation } from 'react-i18next';

import { findArea } from '../utils/area';

/** Returns a formatter that translates a listed area's name and keeps any other name as typed. */
export const useAreaName = () => {
  const { t } = useTranslation();
  return (areaName) => (findArea(areaName) ? t(`areas.${areaName}`) : areaName);
};
