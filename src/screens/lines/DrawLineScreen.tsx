import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/account/useProfile';
import {useFailedAction} from '../../hooks/actionQueue/useQueuedActions';
import {convertToMyLine} from '../../hooks/lines/useSavedLines';
import {useRace} from '../../hooks/races/useRace';
import {getRaceLine} from '../../utils/greatCircle';
import type {ScreenProps} from '../screenProps';
import {LineEditor} from './components/LineEditor';
import {LineFallback, SavedLineLoader} from './components/SavedLineLoader';

/** Starts from the race's release point and the user's loft. */
function RaceLineEditor({raceId}: {raceId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useRace(raceId);
  const loft = useProfile()?.loft ?? undefined;
  if (!query.data) {
    return <LineFallback title={t('lines.drawTitle')} query={query} />;
  }
  return (
    <LineEditor
      initialLine={{
        name: query.data.name,
        start: getRaceLine(query.data).start,
        end: loft,
      }}
    />
  );
}

export function DrawLineScreen({route}: ScreenProps<'DrawLine'>): ReactNode {
  const {raceId, lineId, actionId} = route.params ?? {};
  const failedAction = useFailedAction('saveLine', actionId);
  if (raceId !== undefined) {
    return <RaceLineEditor raceId={raceId} />;
  }
  if (lineId !== undefined) {
    return (
      <SavedLineLoader
        lineId={lineId}
        renderLine={line => <LineEditor initialLine={line} />}
      />
    );
  }
  return (
    <LineEditor
      initialLine={
        failedAction ? convertToMyLine(failedAction.payload, true) : {}
      }
      failedActionId={actionId}
    />
  );
}
