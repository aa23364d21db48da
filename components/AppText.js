import { Text } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { getMaxFontScale, getTextStyle } from '../utils/typography';

/**
 * Text in one of the app's styles, aligned to the start edge of the language.
 * Other props go to `Text`; titles pass `role='heading'`.
 *
 * @param {object} props
 * @param {import('../utils/typography').TextVariant} [props.variant]
 * @param {string} [props.color] overrides the variant's colour
 * @param {'center'} [props.align]
 */
export function AppText({ variant = 'body', color, align, style, ...props }) {
  const { isRtl, usesSystemScript } = useLanguage();
  const writingDirection = isRtl ? 'rtl' : 'ltr';
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, usesSystemScript),
        { writingDirection },
        color && { color },
        align === 'center' && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
