import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { PALETTE } from './palette';
import { Person, Woman } from './parts/people';
import { RADII } from '../../constants/theme';

const Helper = () => (
  <>
    <Rect width={104} height={104} fill={PALETTE.lightGreen} />
    <Woman x={52} y={40} scale={1.12} />
  </>
);

const Family = () => (
  <>
    <Rect width={104} height={104} fill={PALETTE.sand} />
    <Person x={30} y={46} scale={0.95} />
    <Woman x={76} y={50} scale={0.9} clothing={PALETTE.rust} skin={PALETTE.lightSkin} />
    <Person x={52} y={74} scale={0.58} clothing={PALETTE.gold} skin={PALETTE.skin} />
  </>
);

const RolePortrait = ({ userRole, size = 104 }) => (
  <View aria-hidden style={[styles.frame, { height: size, width: size }]}>
    <Svg width={size} height={size} viewBox="0 0 104 104">
      {userRole === 'helper' ? <Helper /> : <Family />}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.md, overflow: 'hidden' },
});

export default RolePortrait;
