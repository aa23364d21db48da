import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useTabBarClearance';
import { colors, radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/**
 * A modal panel at the bottom edge, whose content scrolls. The children render
 * in a portal, outside the route's navigation context, and unmount on close.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.footer] pinned below the content
 */
export function BottomSheet({ isVisible, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  return (
    <Overlay
      isVisible={isVisible}
      onClose={onClose}
      label={title}
      placement='flex-end'
      style={[styles.sheet, { paddingBottom }]}
    >
      <View style={styles.titleRow}>
        <AppText role='heading' variant='title' style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon='close'
          iconSize={20}
          label={t('common.close')}
          backgroundColor={colors.inset}
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps='handled'
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    marginTop: spacing.xxl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
