import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';

import { useBottomPadding } from '../../hooks/useTabBarClearance';
import { colors, spacing } from '../../utils/theme';
import { Button } from '../Button';
import { CommunityOfflineBanner } from './CommunityOfflineBanner';
import { QueryPlaceholder } from './QueryPlaceholder';

const getPostId = post => post.id;

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={colors.accent}
        aria-label={t('community.loading')}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <Button
      variant='text'
      label={t('common.retry')}
      onPress={() => query.fetchNextPage()}
    />
  ) : null;
}

/**
 * A virtualised list of posts with paging, pull to refresh, and its loading,
 * empty, offline and error states. Other props go to `FlatList`.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {import('react').ReactNode} props.skeleton
 * @param {import('react').ReactNode} props.emptyState
 * @param {import('react').ReactNode} [props.header]
 * @param {() => Promise<unknown>} [props.onRefresh]
 * @param {boolean} [props.hasTabBar]
 */
export function PagedList({
  query,
  skeleton,
  emptyState,
  header,
  onRefresh = query.refetch,
  hasTabBar = false,
  ...props
}) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useBottomPadding(hasTabBar);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      keyExtractor={getPostId}
      initialNumToRender={4}
      windowSize={7}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <CommunityOfflineBanner />
        </View>
      }
      ListEmptyComponent={
        query.data ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  header: { gap: spacing.md },
});
