import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { LeftToRightView } from '../components/LeftToRightView';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Section } from '../components/Section';
import LICENSES from '../config/licenses.json';
import { spacing } from '../utils/theme';

/** Keeps the leading @ of a package name on the left in Arabic. */
const LEFT_TO_RIGHT_MARK = '\u200E';

export default function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openEntry(entry) {
    setSelectedEntry(entry);
    setIsSheetOpen(true);
  }

  return (
    <Screen header={<ScreenHeader title={t('profile.licenses.title')} />}>
      {Object.entries(LICENSES).map(([group, entries]) => (
        <Section key={group} title={t(`profile.licenses.groups.${group}`)}>
          <ListGroup dividerInset={spacing.lg}>
            {entries.map(entry => (
              <ListRow
                key={entry.name}
                title={LEFT_TO_RIGHT_MARK + entry.name}
                subtitle={entry.credit}
                onPress={() => openEntry(entry)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={selectedEntry?.name}
      >
        <LeftToRightView>
          <AppText selectable variant='caption' style={styles.licenseText}>
            {selectedEntry?.text}
          </AppText>
        </LeftToRightView>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ licenseText: { writingDirection: 'ltr' } });
