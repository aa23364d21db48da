import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { closeDialog, useDialogStore } from '../stores/dialogStore';
import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** Renders the dialog that `showDialog` or `confirmAction` requested. */
export function DialogHost() {
  const { t } = useTranslation();
  const { dialog, isOpen } = useDialogStore();
  if (!dialog) return null;

  const cancelDialog = () => closeDialog(null);
  return (
    <Overlay
      isVisible={isOpen}
      onClose={cancelDialog}
      label={dialog.title}
      placement='center'
      style={styles.dialog}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role='heading' variant='title' align='center'>
          {dialog.title}
        </AppText>
        {dialog.message && (
          <AppText align='center' color={colors.secondary}>
            {dialog.message}
          </AppText>
        )}
        <View style={styles.choices}>
          {dialog.choices.map(({ value, label, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => closeDialog(value)}
            />
          ))}
          <Button
            variant='text'
            label={dialog.cancelLabel ?? t('common.cancel')}
            onPress={cancelDialog}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    marginVertical: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  choices: { gap: spacing.sm, marginTop: spacing.md },
});
