import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeed } from '../../hooks/useFeed';
import { getCaptureRoute } from '../../utils/routes';
import { radii, spacing } from '../../utils/theme';
import { Button } from '../Button';
import { PagedList } from '../community/PagedList';
import { EmptyState } from '../EmptyState';
import { PageTitle } from '../PageTitle';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { Skeleton } from '../Skeleton';
import { PostCard } from './PostCard';
import { PostMenu } from './PostMenu';

const SORTS = ['new', 'top'];
const COLUMN_COUNT = 2;

function GridSkeleton() {
  return [0, 1].map(rowIndex => (
    <View key={rowIndex} style={[styles.row, styles.skeletonRow]}>
      <Skeleton radius={radii.card} style={styles.skeletonCard} />
      <Skeleton radius={radii.card} style={styles.skeletonCard} />
    </View>
  ));
}

function FeedHeader({ sort, onSortChange }) {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle
        eyebrow={t('community.title')}
        title={t('tabs.stars')}
        trailing={
          <Button
            isSmall
            variant='outlined'
            icon='albums-outline'
            label={t('myPosts.title')}
            onPress={() => router.push('/my-posts')}
          />
        }
      />
      <SegmentedControl
        label={t('stars.sortLabel')}
        options={SORTS.map(value => ({
          value,
          label: t(`stars.sorts.${value}`),
        }))}
        value={sort}
        onChange={onSortChange}
      />
    </>
  );
}

/** The Stars tab of a signed-in user. */
export function Feed() {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [sort, setSort] = useState('new');
  const [menu, setMenu] = useState(null);
  const { query, posts, newPostCount, refreshFeed } = useFeed(sort);
  const openMenu = useCallback(post => setMenu({ post, isVisible: true }), []);

  function showNewPosts() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    refreshFeed();
  }

  function renderPost({ item, index }) {
    const isAloneInRow =
      index === posts.length - 1 && index % COLUMN_COUNT === 0;
    return (
      <>
        <PostCard post={item} onOpenMenu={openMenu} />
        {isAloneInRow && <View style={styles.emptyCell} />}
      </>
    );
  }

  return (
    <Screen hasTabBar isScrollable={false}>
      <PagedList
        ref={listRef}
        hasTabBar
        query={query}
        data={posts}
        renderItem={renderPost}
        numColumns={COLUMN_COUNT}
        columnWrapperStyle={styles.row}
        onRefresh={refreshFeed}
        header={<FeedHeader sort={sort} onSortChange={setSort} />}
        skeleton={<GridSkeleton />}
        emptyState={
          <EmptyState
            icon='star-outline'
            title={t(`stars.emptyTitles.${sort}`)}
            message={t('stars.emptyMessage')}
            action={{
              label: t('community.scanFace'),
              onPress: () => router.push(getCaptureRoute('face')),
            }}
          />
        }
      />
      {newPostCount > 0 && (
        <Button
          isSmall
          icon='arrow-up'
          label={t('stars.newPosts', { count: newPostCount })}
          onPress={showNewPosts}
          style={styles.newPosts}
        />
      )}
      {menu && (
        <PostMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  emptyCell: { flex: 1 },
  skeletonRow: { flexDirection: 'row' },
  skeletonCard: { flex: 1, aspectRatio: 0.65 },
  newPosts: { position: 'absolute', top: 196, alignSelf: 'center' },
});
