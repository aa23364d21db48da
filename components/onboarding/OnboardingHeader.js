import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../utils/theme';
import { Wordmark } from '../brand/Wordmark';
import { Button } from '../Button';
import { LanguageSheet } from '../LanguageSheet';

/** The wordmark and the language picker. */
export function OnboardingHeader() {
  const { t } = useTranslation();
  const { nativeName } = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.header}>
      <Wordmark />
      <Button
        isSmall
        variant='outlined'
        icon='globe-outline'
        trailingIcon='chevron-down'
        label={nativeName}
        aria-label={t('onboarding.languageLabel', { language: nativeName })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <LanguageSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  button: { flexShrink: 1 },
});
