import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCommunityErrorMessage } from '../../hooks/useCommunityAction';
import { useUser } from '../../stores/sessionStore';
import { AppText } from '../AppText';
import { DisplayNameForm } from '../auth/DisplayNameForm';
import { Button } from '../Button';
import { Checkbox } from '../Checkbox';
import { Notice } from '../Notice';

/**
 * The last step before a photo becomes visible to others: a display name if
 * the account has none, the two consent ticks, and the button.
 *
 * @param {object} props
 * @param {string | null} props.consentLabel Null when consent is already on record.
 * @param {string} props.submitLabel
 * @param {import('@tanstack/react-query').UseMutationResult} props.action Gets the consent, if asked.
 */
export function ConsentForm({ consentLabel, submitLabel, action }) {
  const { t } = useTranslation();
  const getErrorMessage = useCommunityErrorMessage();
  const [isGiven, setIsGiven] = useState(false);
  const [isAdult, setIsAdult] = useState(false);

  if (!useUser()?.displayName) {
    return (
      <>
        <AppText>{t('community.nameNeeded')}</AppText>
        <DisplayNameForm submitLabel={t('common.continue')} />
      </>
    );
  }

  const consent = consentLabel ? { isGiven, isAdult } : undefined;
  return (
    <>
      {consent && (
        <View>
          <Checkbox
            label={consentLabel}
            isChecked={isGiven}
            onChange={setIsGiven}
          />
          <Checkbox
            label={t('community.isAdult')}
            isChecked={isAdult}
            onChange={setIsAdult}
          />
        </View>
      )}
      {action.error && (
        <Notice tone='error' message={getErrorMessage(action.error)} />
      )}
      <Button
        label={submitLabel}
        disabled={consent && !(isGiven && isAdult)}
        isLoading={action.isPending}
        onPress={() => action.mutate(consent)}
      />
    </>
  );
}
