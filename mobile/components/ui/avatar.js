import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { detectScript } from './detect-script';
import Icon from './icon';
import Text from './text';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const AVATAR_TONES = ['orange', 'blue', 'pink', 'teal', 'violet'];

// A Ge'ez character is a syllable, so two initials would read as an unrelated word.
const getInitials = (name) =>
  name
    .split(/\s+/)
    .slice(0, detectScript(name) === 'ethiopic' ? 1 : 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

const getTone = (name) => {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
};

/** The photo covers the initials, which stay visible while it loads or if it fails. */
const Avatar = ({ name, source, size = 56, style }) => {
  const { colors } = useTheme();
  const trimmedName = name?.trim();
  const tone = trimmedName ? getTone(trimmedName) : 'neutral';

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor: colors[`${tone}Tint`], height: size, width: size },
        style,
      ]}
    >
      {trimmedName ? (
        <Text
          weight="semibold"
          color={`${tone}Text`}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.54 }}
        >
          {getInitials(trimmedName)}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.46} color="textTertiary" />
      )}
      {source && (
        <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: RADII.full,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default Avatar;
