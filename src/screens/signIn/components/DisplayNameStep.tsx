import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {FormTextField} from '../../../components/forms/FormTextField';
import {displayNameSchema} from '../../../hooks/account/displayNameSchema';
import {useCompleteAccount} from '../../../hooks/account/useSignIn';
import {setFormError} from '../../../hooks/forms/formErrors';
import {StepHeading} from './StepHeading';

const formSchema = z.object({displayName: displayNameSchema});

export function DisplayNameStep({token}: {token: string}): ReactNode {
  const {t} = useTranslation();
  const completion = useCompleteAccount();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: ''},
  });

  const saveName = form.handleSubmit(({displayName}) => {
    completion.mutate(
      {token, displayName},
      {onError: error => setFormError(form, error)},
    );
  });

  return (
    <>
      <StepHeading
        title={t('signIn.nameTitle')}
        message={t('signIn.nameMessage')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('me.displayName')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
        className="mb-2 mt-3"
      />
      <Banner message={form.formState.errors.root?.message} />
      <Button
        label={t('common.continue')}
        isLoading={completion.isPending}
        onPress={() => void saveName()}
      />
    </>
  );
}
