import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../../store/confirmationStore';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. After a save, call the returned function
 * to leave without the question; it goes back unless given another `navigate` function.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
): (navigate?: () => void) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return useCallback(
    (navigate = () => navigation.goBack()) => {
      isSavedRef.current = true;
      navigate();
    },
    [navigation],
  );
}
