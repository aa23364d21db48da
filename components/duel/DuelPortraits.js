import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DUEL_SIDES } from '../../utils/duel';
import { getArchStyle, spacing } from '../../utils/theme';
import { Chip } from '../Chip';
import { ScanPhoto } from '../ScanPhoto';
import { VersusBadge } from './VersusBadge';

/** Both photos in arches, with a trophy on the winner's label. */
export function DuelPortraits({ scans, winner }) {
  const { t } = useTranslation();
  const [photoWidth, setPhotoWidth] = useState(0);
  return (
    <View
      style={styles.portraits}
      onLayout={({ nativeEvent: { layout } }) =>
        setPhotoWidth((layout.width - spacing.md) / 2)
      }
    >
      {DUEL_SIDES.map(side => (
        <View key={side} style={styles.side}>
          <ScanPhoto
            scan={scans[side]}
            zoom={0.68}
            style={[styles.photo, getArchStyle(photoWidth)]}
          />
          <Chip
            variant={side === winner ? 'filled' : 'floating'}
            icon={side === winner ? 'trophy' : undefined}
            label={t(`duel.faces.${side}`)}
            style={styles.label}
          />
        </View>
      ))}
      <VersusBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  portraits: { flexDirection: 'row', gap: spacing.md },
  side: { flex: 1 },
  photo: { width: '100%', aspectRatio: 0.7 },
  label: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
