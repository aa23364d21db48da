import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../stores/connectivityStore';
import { spacing } from '../../utils/theme';
import { ErrorState } from '../ErrorState';

/**
 * Stands in for a query's data: `skeleton` at first, Retry after a failure.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} props.skeleton
 */
export function QueryPlaceholder({ query, skeleton }) {
  const { t } = useTranslation();
  // Offline, the screen's banner already gives the reason.
  const message = useIsOnline() ? t('common.errorMessage') : null;
  // `isError` resets during each automatic retry, which would make this flicker.
  return query.errorUpdateCount > 0 ? (
    <ErrorState
      title={t('community.loadFailed')}
      message={message}
      onRetry={() => query.refetch()}
    />
  ) : (
    <View
      accessible
      role='progressbar'
      aria-label={t('community.loading')}
      style={styles.skeleton}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
