import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {FormTextField} from '../../../components/forms/FormTextField';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {useIsSignedIn} from '../../../hooks/account/useUserId';
import {useSubmitAction} from '../../../hooks/forms/useSubmitAction';
import type {MyLine} from '../../../hooks/lines/useSavedLines';
import {zSavedLineInput} from '../../../services/api/generated/zod.gen';
import {convertToLineCoordinates} from '../../../utils/lineGeometry';

const formSchema = z.object({
  name: z.string().trim().pipe(zSavedLineInput.shape.name),
});

interface LineNameSheetProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** Its name is the field's initial value. */
  line: Omit<MyLine, 'isQueued'>;
  failedActionId?: string;
  onSaved?: () => void;
}

/** Asks for a name and saves `line` under it. */
export function LineNameSheet({
  isOpen,
  onOpenChange,
  line,
  failedActionId,
  onSaved,
}: LineNameSheetProps): ReactNode {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: {name: line.name},
  });
  const submitAction = useSubmitAction(form, failedActionId);

  const saveLine = form.handleSubmit(async ({name}) => {
    // An open sheet would cover the sign-in screen that a visitor passes through.
    onOpenChange(isSignedIn);
    const isSaved = await submitAction({
      type: 'saveLine',
      payload: {id: line.id, name, ...convertToLineCoordinates(line)},
    });
    onOpenChange(!isSaved);
    if (isSaved) {
      onSaved?.();
    }
  });

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={() => onOpenChange(false)}
      title={t('lines.nameTitle')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('lines.name')}
        placeholder={t('lines.namePlaceholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => void saveLine()}
      />
      <Banner tone="danger" message={form.formState.errors.root?.message} />
      <Button
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        onPress={() => void saveLine()}
      />
    </ModalSheet>
  );
}
