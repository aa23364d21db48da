import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { Text } from 'react-native';

import * as rootLayout from '../../app/_layout';
import OnboardingScreen from '../../app/onboarding';
import { createServices } from '../../services/createServices';
import { showToast } from '../../services/toast';
import { confirmAction, showDialog } from '../../stores/dialogStore';
import { ServicesContext } from '../../stores/servicesContext';
import { createTestAdapters } from '../support/createTestAdapters';

const HOME_TEXT = 'Home route';

/** Renders the real root layout and Onboarding around a minimal Home. */
async function renderShell(prepareServices) {
  const services = createServices(createTestAdapters());
  await prepareServices?.(services);
  renderRouter(
    {
      _layout: rootLayout,
      onboarding: OnboardingScreen,
      '(tabs)/_layout': () => <Text>{HOME_TEXT}</Text>,
      '(tabs)/index': () => null,
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    }
  );
  return services;
}

const acceptDisclaimer = ({ settings }) =>
  settings.update({ disclaimerAcceptedAt: new Date().toISOString() });

async function renderHome() {
  const services = await renderShell(acceptDisclaimer);
  await screen.findByText(HOME_TEXT);
  return services;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(async () => {});
}

/** Opens a dialog, and returns a mock that receives its result. */
function openDialog(show, dialog) {
  const onResult = jest.fn();
  act(() => void show({ title: 'Question', ...dialog }).then(onResult));
  return onResult;
}

// `renderRouter` enables fake timers.
afterEach(() => jest.useRealTimers());

test('a fresh install opens Onboarding', async () => {
  await renderShell();
  await screen.findByRole('button', { name: 'Next' });
  expect(screen).toHavePathname('/onboarding');
});

test('Retry recovers from a failed storage read at startup', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderShell(async services => {
    await acceptDisclaimer(services);
    jest.spyOn(services, 'load').mockRejectedValueOnce(new Error('I/O error'));
  });
  await pressButton('Retry');
  errorLog.mockRestore();
  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test('a language is stored before its direction is applied', async () => {
  const { adapters, settings } = await renderHome();
  const storedAtApply = [];
  adapters.layoutDirection.apply = async isRtl => {
    const text = await adapters.keyValueStore.getItem('settings');
    storedAtApply.push({ isRtl, language: JSON.parse(text).language });
  };
  await act(() => settings.update({ language: 'ar' }));
  expect(storedAtApply).toEqual([{ isRtl: true, language: 'ar' }]);
});

test('a dialog resolves to the value of the pressed choice', async () => {
  await renderHome();
  const onResult = openDialog(showDialog, {
    choices: [
      { value: 'save', label: 'Save' },
      { value: 'discard', label: 'Discard' },
    ],
  });
  await pressButton('Discard');
  expect(onResult).toHaveBeenCalledWith('discard');
});

test('a cancelled confirmation resolves to false', async () => {
  await renderHome();
  const onResult = openDialog(confirmAction, { confirmLabel: 'Delete' });
  await pressButton('Cancel');
  expect(onResult).toHaveBeenCalledWith(false);
});

test('an open dialog hides the screen from screen readers', async () => {
  await renderHome();
  openDialog(confirmAction, { confirmLabel: 'Delete' });
  expect(screen.queryByText(HOME_TEXT)).toBeNull();
  await pressButton('Cancel');
  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test("a toast's button runs its action", async () => {
  await renderHome();
  const onPress = jest.fn();
  act(() => showToast('Deleted', { action: { label: 'Undo', onPress } }));
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
});
