import { create } from 'zustand';

/**
 * @typedef {object} DialogChoice
 * @property {unknown} value what `showDialog` resolves to
 * @property {string} label
 * @property {'primary' | 'outlined' | 'tinted' | 'destructive' | 'text'} [variant]
 */

/** `dialog` keeps its content after closing, for the exit animation. */
export const useDialogStore = create(() => ({ dialog: null, isOpen: false }));

/** Closes the open dialog and resolves its promise to `value`. */
export function closeDialog(value) {
  useDialogStore.getState().dialog?.resolve(value);
  useDialogStore.setState({ isOpen: false });
}

/**
 * Shows the choices and a cancel button. Cancels a dialog that is still open.
 *
 * @param {object} dialog
 * @param {string} dialog.title
 * @param {string} [dialog.message]
 * @param {DialogChoice[]} dialog.choices
 * @param {string} [dialog.cancelLabel] defaults to "Cancel"
 * @returns {Promise<unknown>} the chosen `value`; null when cancelled
 */
export function showDialog(dialog) {
  closeDialog(null);
  return new Promise(resolve => {
    useDialogStore.setState({ dialog: { ...dialog, resolve }, isOpen: true });
  });
}

/**
 * @param {object} dialog
 * @param {string} dialog.title
 * @param {string} [dialog.message]
 * @param {string} dialog.confirmLabel
 * @param {string} [dialog.cancelLabel]
 * @param {boolean} [dialog.isDestructive]
 * @returns {Promise<boolean>} whether the user confirmed
 */
export async function confirmAction({ confirmLabel, isDestructive, ...text }) {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choices = [{ value: true, label: confirmLabel, variant }];
  return (await showDialog({ ...text, choices })) === true;
}
