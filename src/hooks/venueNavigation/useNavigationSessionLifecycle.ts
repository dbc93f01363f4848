import {useEffect} from 'react';
import {cleanUpInterruptedSession} from '../../store/venueNavigation/navigationController';

/** Unmounting does not stop a session, because navigation continues after Android closes the app's window. */
export function useNavigationSessionLifecycle(): void {
  useEffect(() => {
    void cleanUpInterruptedSession();
  }, []);
}
