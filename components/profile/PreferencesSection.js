import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useUser } from '../../stores/sessionStore';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { spacing } from '../../utils/theme';
import { DisplayNameForm } from '../auth/DisplayNameForm';
import { BottomSheet } from '../BottomSheet';
import { LanguageSheet } from '../LanguageSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';

export function PreferencesSection() {
  const { t } = useTranslation();
  const user = useUser();
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  const isScoreHidden = useIsScoreHidden();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={t('profile.preferences')}>
      <ListGroup>
        {user && (
          <ListRow
            icon='person-outline'
            title={t('profile.displayName')}
            value={user.displayName}
            onPress={() => setOpenSheet('name')}
          />
        )}
        <ListRow
          icon='globe-outline'
          title={t('common.language')}
          value={language.nativeName}
          onPress={() => setOpenSheet('language')}
        />
        <SwitchRow
          icon='eye-off-outline'
          title={t('profile.hideScores')}
          subtitle={t('profile.hideScoresHint')}
          value={isScoreHidden}
          onValueChange={hideBeautyScores =>
            updateSettings({ hideBeautyScores })
          }
        />
      </ListGroup>
      <LanguageSheet
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
      />
      <BottomSheet
        isVisible={openSheet === 'name' && user !== null}
        onClose={closeSheet}
        title={t('profile.changeName')}
      >
        <View style={styles.form}>
          <DisplayNameForm
            submitLabel={t('common.save')}
            onSaved={closeSheet}
          />
        </View>
      </BottomSheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
