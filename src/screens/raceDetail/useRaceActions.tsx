import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {FollowButton} from '../../components/follows/FollowButton';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import type {Race} from '../../services/api/generated';
import {createRaceFollowTarget} from '../../store/actions/followActions';
import {ArrivalReminderButton} from './components/ArrivalReminderButton';
import {
  DrawLineButton,
  ManageButton,
  ResultsButton,
} from './components/raceButtons';

/** On a shorter screen, a second row of buttons would cover the schedule. */
const MIN_TWO_ROW_HEIGHT = 820;

interface RaceActions {
  footerButtons: ReactNode;
  /** The buttons that do not fit in the footer, and scroll with the schedule. */
  overflowButtons?: ReactNode;
}

function ButtonRow({children}: {children: ReactNode}): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** `reminderAt` is the time of the arrival reminder to offer, if any. */
export function useRaceActions(
  race: Race,
  reminderAt: string | undefined,
): RaceActions {
  const {height} = useWindowDimensions();
  const hasOneRow = useIsNarrowScreen() || height < MIN_TWO_ROW_HEIGHT;
  if (race.status === 'draft') {
    return {footerButtons: <ManageButton race={race} />};
  }
  const followButton = (
    <FollowButton target={createRaceFollowTarget(race)} className="grow" />
  );
  const reminderButton = reminderAt !== undefined && (
    <ArrivalReminderButton race={race} arrivalAt={reminderAt} />
  );
  if (hasOneRow) {
    return {
      footerButtons: (
        <ButtonRow>
          {followButton}
          <ResultsButton race={race} />
        </ButtonRow>
      ),
      overflowButtons: (
        <ButtonRow>
          <ManageButton race={race} />
          {reminderButton}
          <DrawLineButton race={race} />
        </ButtonRow>
      ),
    };
  }
  return {
    footerButtons: (
      <>
        <ButtonRow>
          {followButton}
          <DrawLineButton race={race} />
        </ButtonRow>
        <ButtonRow>
          {reminderButton}
          <ManageButton race={race} />
          <ResultsButton race={race} />
        </ButtonRow>
      </>
    ),
  };
}
