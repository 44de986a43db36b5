import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useDraft } from '../../hooks/use-draft';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';
import { containsPhoneNumber } from '../../utils/phone-number';
import ConfirmSheet from '../ui/confirm-sheet';
import { detectScript } from '../ui/detect-script';
import FieldMessage from '../ui/field-message';
import FontScaleLimit from '../ui/font-scale-limit';
import IconButton from '../ui/icon-button';
import Text from '../ui/text';

const MAX_CODE_POINT_COUNT = 2000;
const COUNTER_THRESHOLD = 1800;

const Composer = ({ connectionId, name }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { TextInput } = usePlatform().fontScaling;
  const { draft, changeDraft, sendDraft } = useDraft(connectionId);
  const [isPhoneSheetVisible, setIsPhoneSheetVisible] = useState(false);
  const placeholder = t('chat.composer.placeholder');
  const fontFamily = FONT_FAMILIES[detectScript(draft || placeholder)].regular;
  const codePointCount = [...draft.trim()].length;
  const isTooLong = codePointCount > MAX_CODE_POINT_COUNT;

  const submitDraft = () =>
    containsPhoneNumber(draft) ? setIsPhoneSheetVisible(true) : sendDraft();

  const confirmPhoneNumber = () => {
    setIsPhoneSheetVisible(false);
    sendDraft();
  };

  return (
    <>
      {codePointCount >= COUNTER_THRESHOLD && (
        <FontScaleLimit>
          <View style={styles.row}>
            {isTooLong && <FieldMessage error={t('errors.text_too_long')} />}
            <Text
              variant="caption"
              color={isTooLong ? 'dangerText' : 'textTertiary'}
              style={styles.counter}
            >
              {`${codePointCount}/${MAX_CODE_POINT_COUNT}`}
            </Text>
          </View>
        </FontScaleLimit>
      )}
      <View style={styles.row}>
        <View style={[styles.field, { backgroundColor: colors.fill }]}>
          <TextInput
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            hitSlop={SPACING.sm}
            aria-label={placeholder}
            value={draft}
            onChangeText={changeDraft}
            placeholder={placeholder}
            placeholderTextColor={colors.textTertiary}
            cursorColor={colors.primary}
            style={[styles.input, { color: colors.text, fontFamily }]}
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.composer.send')}
          disabled={codePointCount === 0 || isTooLong}
          onPress={submitDraft}
        />
      </View>
      <ConfirmSheet
        visible={isPhoneSheetVisible}
        icon="call"
        title={t('chat.phoneInMessage.title')}
        message={t('chat.phoneInMessage.message', { name })}
        confirmLabel={t('chat.phoneInMessage.confirm')}
        cancelLabel={t('chat.phoneInMessage.edit')}
        onConfirm={confirmPhoneNumber}
        onClose={() => setIsPhoneSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.sm },
  counter: { flexShrink: 0, marginLeft: 'auto' },
  field: { borderRadius: RADII.xl, flex: 1, paddingVertical: SPACING.sm },
  input: {
    fontSize: TYPOGRAPHY.body.fontSize,
    maxHeight: 112,
    minHeight: SIZES.touchTarget - 2 * SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
});

export default Composer;
