import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { registerOverlay } from '../stores/overlayStore';

/**
 * The modal layer under sheets and dialogs: scrim, Android back button and
 * keyboard avoidance. It is a portal and not a native modal, because iOS cannot
 * present a second modal or a share sheet while the first is being dismissed.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {string} props.label accessibility label of the dialog
 * @param {object} props.style style of the panel
 * @param {'center' | 'flex-end'} props.placement
 */
export function Overlay({
  isVisible,
  onClose,
  label,
  placement,
  style,
  children,
}) {
  const { t } = useTranslation();
  useEffect(() => (isVisible ? registerOverlay() : undefined), [isVisible]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior='padding' style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible={isVisible}
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={[styles.modal, { justifyContent: placement }]}
            contentContainerStyle={styles.content}
          >
            <View
              role='dialog'
              aria-label={label}
              style={[styles.panel, style]}
            >
              {children}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  modal: { marginBottom: 0 },
  content: { flexShrink: 1 },
  panel: { flexShrink: 1 },
});
