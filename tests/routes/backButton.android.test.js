import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { i18n } from '../../i18n';
import { renderApp, settleScreen } from './renderApp';

const findQuestion = () => screen.queryByText(i18n.t('result.leaveTitle'));

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleScreen();
}

async function openDraft() {
  await renderApp('/');
  act(() => router.push('/scan/draft'));
  await settleScreen();
}

afterEach(() => jest.useRealTimers());

test('Back closes the question about an unsaved result, and stays', async () => {
  await openDraft();
  await pressBack();
  expect(findQuestion()).toBeOnTheScreen();
  await pressBack();
  expect(findQuestion()).toBeNull();
  expect(screen).toHavePathname('/scan/draft');
});
