import { RADII, SIZES } from '../../constants/theme';

/** Returns the box style of a field. The focus ring is a shadow, so focus causes no layout shift. */
export const getFieldStyle = (colors, { isFocused = false, isInvalid = false }) => {
  const tone = isInvalid ? 'danger' : 'primary';

  return {
    backgroundColor: colors.surface,
    borderColor: isFocused || isInvalid ? colors[tone] : colors.outline,
    borderRadius: RADII.md,
    borderWidth: 1,
    boxShadow: isFocused
      ? `0 0 0 1px ${colors[tone]}, 0 0 0 4px ${colors[`${tone}Tint`]}`
      : undefined,
    minHeight: SIZES.control,
  };
};
