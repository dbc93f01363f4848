import {useNavigation} from '@react-navigation/native';
import {useRequireSignIn} from '../account/useRequireSignIn';

/** Returns a function that opens Compose, after sign-in for a visitor. */
export function useOpenCompose(): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  async function openCompose(): Promise<void> {
    if (await requireSignIn()) {
      navigation.navigate('Compose');
    }
  }
  return () => void openCompose();
}
