import { StyleSheet } from 'react-native';

import CapturedPhoto from './captured-photo';
import PoseGrid from './pose-grid';

const SelfieStills = ({ photos }) => (
  <PoseGrid
    renderPicture={(_, index) => (
      <CapturedPhoto photo={photos[index]} style={StyleSheet.absoluteFill} />
    )}
  />
);

export default SelfieStills;
