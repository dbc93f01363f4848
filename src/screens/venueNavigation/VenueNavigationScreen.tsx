import {useEffect, type ReactNode} from 'react';
import {
  dismissOutcome,
  useVenueNavigationStore,
} from '../../store/venueNavigation/navigationStore';
import {GuidanceView} from './components/GuidanceView';
import {NoSessionView} from './components/NoSessionView';
import {OutcomeView} from './components/OutcomeView';

export function VenueNavigationScreen(): ReactNode {
  const {session, outcome} = useVenueNavigationStore();
  // The user has seen the outcome once they leave this screen.
  useEffect(() => dismissOutcome, []);

  if (session) {
    return <GuidanceView session={session} />;
  }
  return outcome ? <OutcomeView outcome={outcome} /> : <NoSessionView />;
}
