import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { useAccountAction } from '../../hooks/useAccountAction';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { useServices } from '../../stores/servicesContext';
import { useUser } from '../../stores/sessionStore';
import { colors, radii, spacing } from '../../utils/theme';
import { ScanRow } from './ScanRow';

const getScanId = scan => scan.id;

/**
 * The Tracker's virtualised rows, drawn as one card. Pulling them down syncs
 * the account. Other props go to `FlatList`.
 *
 * @param {object} props
 * @param {import('../../utils/scanHistory').Scan[]} props.scans
 * @param {string[]} props.selectedIds
 * @param {(scan: object) => void} props.onToggle
 * @param {(ids: string[]) => void} props.onDelete
 */
export function ScanList({ scans, selectedIds, onToggle, onDelete, ...props }) {
  const isSignedIn = useUser() !== null;
  const manualSync = useAccountAction(useServices().sync.syncNow);
  const tabBarClearance = useTabBarClearance();
  // With a selection, the footer below the list clears the tab bar.
  const paddingBottom = selectedIds.length > 0 ? spacing.xs : tabBarClearance;

  function renderRow({ item: scan, index }) {
    return (
      <View
        style={[
          styles.cell,
          index === 0 && styles.firstCell,
          index === scans.length - 1 && styles.lastCell,
        ]}
      >
        <ScanRow
          scan={scan}
          isSelected={selectedIds.includes(scan.id)}
          onToggle={onToggle}
          onDelete={onDelete}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={scans}
      keyExtractor={getScanId}
      renderItem={renderRow}
      initialNumToRender={6}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      refreshControl={
        <RefreshControl
          enabled={isSignedIn}
          refreshing={manualSync.isPending}
          onRefresh={() => manualSync.mutate()}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  lastCell: {
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
});
