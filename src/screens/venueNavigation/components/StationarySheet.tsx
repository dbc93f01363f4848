import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {StopGlyph} from '../../../components/venueNavigation/navigationGlyphs';
import {continueNavigation} from '../../../store/venueNavigation/navigationController';

/** Asks "Stop navigation?". Dismissing it continues the session. */
export function StationarySheet({
  isOpen,
  onStop,
}: {
  isOpen: boolean;
  onStop: () => void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={continueNavigation}
      title={t('navigation.stationary.title')}>
      <AppText color="textSecondary" className="pb-1.5 text-center">
        {t('navigation.stationary.message')}
      </AppText>
      <Button
        label={t('navigation.stopNavigation')}
        icon={StopGlyph}
        variant="danger"
        onPress={onStop}
      />
      <Button
        label={t('navigation.stationary.continue')}
        variant="outline"
        size="medium"
        onPress={continueNavigation}
      />
    </ModalSheet>
  );
}
