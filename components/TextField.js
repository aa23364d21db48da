import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLanguage } from '../hooks/useLanguage';
import { colors, radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';

/**
 * A labelled input. Other props (`value`, `onChangeText`, `inputMode`, `ref`)
 * go to Paper's `TextInput`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.error] shown below the input in place of `hint`
 * @param {string} [props.hint]
 * @param {boolean} [props.isLeftToRight] for e-mail addresses and codes
 */
export function TextField({
  label,
  error,
  hint,
  isLeftToRight = false,
  style,
  contentStyle,
  ...props
}) {
  const textAlign = useLanguage().isRtl && !isLeftToRight ? 'right' : 'left';
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant='label'>
        {label}
      </AppText>
      <TextInput
        mode='outlined'
        aria-label={label}
        error={Boolean(error)}
        outlineColor={colors.inputBorder}
        placeholderTextColor={colors.secondary}
        outlineStyle={styles.outline}
        style={[
          styles.input,
          { textAlign },
          !props.multiline && styles.singleLine,
        ]}
        contentStyle={[
          props.multiline && styles.multilineContent,
          isLeftToRight && styles.leftToRight,
          contentStyle,
        ]}
        {...props}
      />
      {error ? (
        <AppText role='alert' variant='caption' color={colors.error}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant='caption'>{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { backgroundColor: colors.card },
  singleLine: { height: sizes.control },
  multilineContent: { minHeight: 96, paddingTop: spacing.md },
  outline: { borderRadius: radii.button },
  leftToRight: { writingDirection: 'ltr' },
});
