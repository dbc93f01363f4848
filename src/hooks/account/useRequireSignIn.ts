import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {getUserId} from '../../store/sessionStore';
import {signInRequest} from '../../store/screenRequest';

/** Returns a function that sends a visitor through sign-in and resolves with whether a user is signed in. */
export function useRequireSignIn(): () => Promise<boolean> {
  const navigation = useNavigation();
  return useCallback(async () => {
    if (getUserId()) {
      return true;
    }
    navigation.navigate('SignIn');
    return (await signInRequest.waitForResult()) !== undefined;
  }, [navigation]);
}
