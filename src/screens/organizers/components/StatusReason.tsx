import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';

/** The administrator's reason for a rejection or suspension. Nothing is rendered without one. */
export function StatusReason({reason}: {reason: string | null}): ReactNode {
  const {t} = useTranslation();
  if (reason === null) {
    return null;
  }
  return (
    <View className="gap-0.5 rounded-large bg-warningSubtle p-4">
      <AppText variant="labelStrong" color="textWarning">
        {t('organizerApplication.reason')}
      </AppText>
      <AppText selectable variant="bodyMedium">
        {reason}
      </AppText>
    </View>
  );
}
