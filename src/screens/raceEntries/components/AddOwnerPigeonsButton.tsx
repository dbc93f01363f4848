import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {PlusGlyph} from '../../../components/icons/glyphs';
import {useRequireSignIn} from '../../../hooks/account/useRequireSignIn';
import {describeProblem} from '../../../services/errorMessages';
import {showErrorToast, showToast} from '../../../services/toast';
import {submitAction} from '../../../store/actionQueue/submitAction';
import {requestConfirmation} from '../../../store/confirmationStore';

interface AddOwnerPigeonsButtonProps {
  raceId: string;
  ownerName: string;
}

/** Adds every ring that the race's basketing list has under `ownerName` to My Pigeons. */
export function AddOwnerPigeonsButton({
  raceId,
  ownerName,
}: AddOwnerPigeonsButtonProps): ReactNode {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function addPigeons(): Promise<void> {
    const isConfirmed =
      (await requireSignIn()) &&
      (await requestConfirmation({
        title: t('ownerPigeons.confirmTitle'),
        message: t('ownerPigeons.confirmMessage', {ownerName}),
        confirmLabel: t('ownerPigeons.action'),
      }));
    if (!isConfirmed) {
      return;
    }
    setIsSubmitting(true);
    const result = await submitAction({
      type: 'addOwnerPigeons',
      payload: {raceId, ownerName},
    }).finally(() => setIsSubmitting(false));
    showToast(
      result.status === 'refused'
        ? {message: describeProblem(result.failure), tone: 'error'}
        : {message: t(`ownerPigeons.${result.status}`)},
    );
  }

  return (
    <Button
      label={t('ownerPigeons.add', {ownerName})}
      icon={PlusGlyph}
      size="medium"
      isLoading={isSubmitting}
      onPress={() => void addPigeons().catch(showErrorToast)}
    />
  );
}
