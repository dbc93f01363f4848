import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {signInRequest} from '../../store/screenRequest';
import {getUserId} from '../../store/sessionStore';
import {CodeStep} from './components/CodeStep';
import {DisplayNameStep} from './components/DisplayNameStep';
import {EmailStep} from './components/EmailStep';

type Step = {name: 'email' | 'code'} | {name: 'displayName'; token: string};

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [step, setStep] = useState<Step>({name: 'email'});
  const [email, setEmail] = useState('');

  // Back returns from the code to the email address.
  usePreventRemove(step.name === 'code' && !isSignedIn, () =>
    setStep({name: 'email'}),
  );
  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);
  useEffect(() => () => signInRequest.settleRequest(getUserId()), []);

  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        {step.name === 'email' && (
          <EmailStep
            initialEmail={email}
            onCodeSent={recipient => {
              setEmail(recipient);
              setStep({name: 'code'});
            }}
          />
        )}
        {step.name === 'code' && (
          <CodeStep
            email={email}
            onChangeEmail={() => setStep({name: 'email'})}
            onNameRequired={token => setStep({name: 'displayName', token})}
          />
        )}
        {step.name === 'displayName' && <DisplayNameStep token={step.token} />}
      </ScrollContent>
    </Screen>
  );
}
