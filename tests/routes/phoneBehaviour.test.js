import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { i18n } from '../../i18n';
import { showToast } from '../../services/toast';
import { closeDialog } from '../../stores/dialogStore';
import { renderApp, settleScreen } from './renderApp';

async function pressButton(messageKey) {
  fireEvent.press(screen.getByRole('button', { name: i18n.t(messageKey) }));
  await settleScreen();
}

async function typeNote() {
  await renderApp('/notes');
  await pressButton('notes.add');
  const input = screen.getByLabelText(i18n.t('notes.textLabel'));
  fireEvent.changeText(input, 'Sunscreen');
}

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

afterEach(() => {
  act(() => closeDialog(null));
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('a dialog hides the sheet below it from screen readers', async () => {
  await typeNote();
  await pressButton('common.close');
  expect(screen.getByText(i18n.t('notes.discardTitle'))).toBeOnTheScreen();
  expect(screen.queryByLabelText(i18n.t('notes.textLabel'))).toBeNull();
});

test('a dialog dismisses the keyboard', async () => {
  await typeNote();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('common.close');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("a field's error is announced", async () => {
  await renderApp('/sign-in');
  await pressButton('auth.start.sendLink');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    i18n.t('auth.start.invalidEmail')
  );
});

test("a toast's action is inside no other accessibility element", async () => {
  await renderApp('/privacy');
  const action = { label: 'Undo', onPress() {} };
  await act(async () => showToast('Deleted', { action }));
  const elements = listAncestors(
    screen.getByRole('button', { name: 'Undo' })
  ).filter(node => node.type === 'View' && node.props.accessible);
  expect(elements).toHaveLength(0);
});

test('Flip keeps the camera view mounted', async () => {
  await renderApp('/capture');
  const findCamera = () =>
    screen.root.find(node => node.props.facing && node.instance).instance;
  const camera = findCamera();
  await pressButton('capture.flip');
  expect(findCamera().props.facing).toBe('back');
  expect(findCamera() === camera).toBe(true);
});
