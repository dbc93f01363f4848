import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  settleConfirmation,
  useConfirmationStore,
} from '../../store/confirmationStore';
import {AppText} from '../base/AppText';
import {Button} from '../buttons/Button';
import {ModalSheet} from './ModalSheet';

/** Mounted once; `requestConfirmation` opens it. */
export function ConfirmationSheet(): ReactNode {
  const {t} = useTranslation();
  const {isOpen, request} = useConfirmationStore();
  if (!request) {
    return null;
  }
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={() => settleConfirmation(false)}
      title={request.title}>
      {request.message !== undefined && (
        <AppText color="textSecondary" className="px-2 text-center">
          {request.message}
        </AppText>
      )}
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'action'}
        className="mt-2"
        onPress={() => settleConfirmation(true)}
      />
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="outline"
        size="medium"
        onPress={() => settleConfirmation(false)}
      />
    </ModalSheet>
  );
}
