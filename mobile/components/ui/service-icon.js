import babyFace from '@iconify-icons/mdi/baby-face-outline';
import broom from '@iconify-icons/mdi/broom';
import dots from '@iconify-icons/mdi/dots-horizontal';
import humanCane from '@iconify-icons/mdi/human-cane';
import potSteam from '@iconify-icons/mdi/pot-steam';
import tshirt from '@iconify-icons/mdi/tshirt-crew';
import { SvgXml } from 'react-native-svg';

import { SERVICE_TONES } from '../../constants/services';
import { useTheme } from '../../hooks/use-theme';

// Material Design Icons by Pictogrammers (Apache-2.0), imported one by one to avoid an icon font.
const SERVICE_ICONS = {
  cooking: potSteam,
  childcare: babyFace,
  eldercare: humanCane,
  cleaning: broom,
  laundry: tshirt,
  other: dots,
};

const ServiceIcon = ({ service, size = 20, color = `${SERVICE_TONES[service]}Text` }) => {
  const { colors } = useTheme();
  const xml = `<svg viewBox="0 0 24 24">${SERVICE_ICONS[service].body}</svg>`;

  return <SvgXml aria-hidden xml={xml} width={size} height={size} color={colors[color]} />;
};

export default ServiceIcon;
