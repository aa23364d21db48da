import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../utils/theme';
import { ResultFooter } from '../result/ResultFooter';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

const BACKGROUND_COLORS = [colors.tintStrong, colors.page];

/**
 * The blush screen of Today's Mood.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.buttons
 * @param {{ icon: string, label: string, onPress: () => void }} [props.headerAction]
 */
export function MoodScaffold({ buttons, headerAction, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      background={
        <LinearGradient colors={BACKGROUND_COLORS} style={styles.background} />
      }
      header={<ScreenHeader title={t('mood.title')} action={headerAction} />}
      footer={<ResultFooter>{buttons}</ResultFooter>}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ background: { height: '60%' } });
