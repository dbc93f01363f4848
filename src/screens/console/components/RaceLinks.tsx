import {useNavigation} from '@react-navigation/native';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {PigeonGlyph} from '../../../components/icons/glyphs';
import type {Race} from '../../../services/api/generated';
import {isRaceReleased} from '../../../services/raceState';
import {formatCount} from '../../../utils/numberFormat';

export function RaceLinks({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {raceId: race.id};
  return (
    <ListGroup>
      {isRaceReleased(race) && race.arrivalCount > 0 && (
        <ListRow
          icon={Ranking}
          label={t('console.manageResults')}
          description={t('console.manageResultsHint')}
          onPress={() => navigation.navigate('ConsoleResults', params)}
        />
      )}
      {race.hasEntryList && (
        <ListRow
          icon={PigeonGlyph}
          label={t('console.viewEntries')}
          value={formatCount(race.entryCount)}
          onPress={() => navigation.navigate('RaceEntries', params)}
        />
      )}
      <ListRow
        icon={Eye}
        label={t(
          race.status === 'draft'
            ? 'console.previewPage'
            : 'console.publicPage',
        )}
        onPress={() => navigation.navigate('RaceDetail', params)}
      />
    </ListGroup>
  );
}
