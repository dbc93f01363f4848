import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionCard} from '../../../components/organizers/ActionCard';
import {useIsOnline} from '../../../hooks/device/useIsOnline';

/** For a race that became live at its release time although the release was delayed. */
export function PostponeCard({
  onPostpone,
}: {
  onPostpone: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ActionCard
      icon={Clock}
      tone="warning"
      title={t('console.postpone.cardTitle')}
      description={t('console.postpone.cardHint')}
      action={{
        label: t('console.postpone.label'),
        isDisabled: !isOnline,
        onPress: onPostpone,
      }}
    />
  );
}
