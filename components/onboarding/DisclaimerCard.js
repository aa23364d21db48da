import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import { Divider } from '../Divider';

/** @param {{ isChecked: boolean, onChange: (isChecked: boolean) => void }} props */
export function DisclaimerCard({ isChecked, onChange }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role='heading' variant='eyebrow'>
          {t('onboarding.beforeYouStart')}
        </AppText>
        <AppText variant='caption' color={colors.body}>
          {t('common.disclaimer')}
        </AppText>
      </View>
      <Divider />
      <Checkbox
        label={t('onboarding.understand')}
        isChecked={isChecked}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  text: { gap: spacing.xs, paddingBottom: spacing.sm },
});
