import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useRequestCode} from '../../../hooks/account/useSignIn';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {setFormError} from '../../../hooks/forms/formErrors';
import {zCodeRequest} from '../../../services/api/generated/zod.gen';
import {StepHeading} from './StepHeading';

const formSchema = z.object({
  email: z.string().trim().pipe(zCodeRequest.shape.email),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const codeRequest = useRequestCode();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: initialEmail},
  });

  const sendCode = form.handleSubmit(({email}) => {
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: error => setFormError(form, error),
    });
  });

  return (
    <>
      <StepHeading
        title={t('signIn.welcome')}
        message={t('signIn.emailMessage')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => void sendCode()}
        className="mb-2 mt-3"
      />
      <Banner
        message={
          isOnline
            ? form.formState.errors.root?.message
            : t('signIn.needsConnection')
        }
      />
      <Button
        label={t('signIn.sendCode')}
        isDisabled={!isOnline}
        isLoading={codeRequest.isPending}
        onPress={() => void sendCode()}
      />
      <View className="mt-2">
        <AppText variant="label" color="textSecondary" className="text-center">
          {t('signIn.agreement')}
        </AppText>
        <View className="flex-row flex-wrap justify-center">
          <Button
            label={t('me.communityRules')}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <Button
            label={t('me.privacyNotice')}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </View>
      </View>
    </>
  );
}
