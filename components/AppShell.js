import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MD3LightTheme, PaperProvider } from 'react-native-paper';

import { useRetryQueriesOnReconnect } from '../hooks/queryRetry';
import { useLanguage } from '../hooks/useLanguage';
import { useOverlayStore } from '../stores/overlayStore';
import { colors } from '../utils/theme';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.heading,
    onSurfaceVariant: colors.secondary,
    outline: colors.inputBorder,
    error: colors.error,
  },
};

/** The providers, layout direction and overlay hosts around every screen. */
export function AppShell({ children }) {
  const [queryClient] = useState(() => new QueryClient());
  useRetryQueriesOnReconnect(queryClient);
  const direction = useLanguage().isRtl ? 'rtl' : 'ltr';
  const hasOpenOverlay = useOverlayStore(state => state.openIds.length > 0);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <StatusBar style='dark' />
      <QueryClientProvider client={queryClient}>
        <LocaleProvider direction={direction}>
          <View dir={direction} style={styles.fill}>
            <ToastHost>
              <PaperProvider theme={PAPER_THEME}>
                {/* Not collapsable, so toggling it never reparents the screens. */}
                <View
                  collapsable={false}
                  aria-hidden={hasOpenOverlay}
                  style={styles.fill}
                >
                  {children}
                </View>
                <DialogHost />
              </PaperProvider>
            </ToastHost>
          </View>
        </LocaleProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.page },
});
