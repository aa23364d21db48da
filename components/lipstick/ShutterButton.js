import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii } from '../../utils/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Other props (`onPress`, `disabled`) go to `Touchable`. */
export function ShutterButton({ isLoading, ...props }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('lipstick.capture')}
      aria-busy={isLoading}
      style={styles.ring}
      {...props}
    >
      <View style={styles.disc}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size={24} color={colors.onPrimary} />
        ) : (
          <Icon name='camera' size={26} color={colors.onPrimary} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 68,
    height: 68,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
