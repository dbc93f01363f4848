import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {useVerifyCode} from '../../../hooks/account/useSignIn';
import {getPermanentProblem} from '../../../services/api/problem';
import {describeError} from '../../../services/errorMessages';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendControl} from './ResendControl';
import {StepHeading} from './StepHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onNameRequired: (token: string) => void;
}

export function CodeStep({
  email,
  onChangeEmail,
  onNameRequired,
}: CodeStepProps): ReactNode {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode();

  function verifyCode(completeCode: string): void {
    verification.mutate(
      {email, code: completeCode},
      {
        onSuccess({token, user}) {
          if (!user.displayName) {
            onNameRequired(token);
          }
        },
        onError(error) {
          // After a timeout the code stays, because it can be sent again.
          if (getPermanentProblem(error)) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      verifyCode(nextCode);
    }
  }

  return (
    <>
      <StepHeading
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage')}
      />
      <View className="-mt-4 flex-row flex-wrap items-center justify-center">
        <AppText variant="headline" className="max-w-full py-2.5 text-center">
          {email}
        </AppText>
        <Button
          label={t('signIn.changeEmail')}
          variant="plain"
          size="small"
          className="-mx-2"
          onPress={onChangeEmail}
        />
      </View>
      <FieldFrame
        errorMessage={
          verification.error ? describeError(verification.error) : undefined
        }>
        <CodeInput
          value={code}
          hasError={verification.isError}
          onChange={changeCode}
        />
      </FieldFrame>
      <ResendControl email={email} onCodeSent={verification.reset} />
      <Button
        label={t('signIn.title')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
    </>
  );
}
