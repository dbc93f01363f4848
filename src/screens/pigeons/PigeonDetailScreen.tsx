import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {useCareer} from '../../hooks/pigeons/useCareer';
import {useMyPigeons} from '../../hooks/pigeons/useMyPigeons';
import {normalizeSearchText} from '../../utils/pigeonSearch';
import type {ScreenProps} from '../screenProps';
import {CareerRow} from './components/CareerRow';
import {CareerSummary} from './components/CareerSummary';
import {PigeonActions} from './components/PigeonActions';
import {PigeonHeader} from './components/PigeonHeader';

export function PigeonDetailScreen({
  route: {params},
}: ScreenProps<'PigeonDetail'>): ReactNode {
  const {t} = useTranslation();
  const pigeon = useMyPigeons().pigeons.find(
    ({id, ringNumber}) =>
      id === params.pigeonId ||
      normalizeSearchText(ringNumber) ===
        normalizeSearchText(params.ringNumber),
  );
  const query = useCareer(pigeon?.ringNumber ?? params.ringNumber);
  const {ringNumber, races} = query.data ?? {
    ringNumber: pigeon?.ringNumber ?? params.ringNumber,
    races: [],
  };
  return (
    <Screen
      header={
        <StackHeader
          action={
            <PigeonActions
              ringNumber={ringNumber}
              races={races}
              pigeon={pigeon}
            />
          }
        />
      }>
      <QueryList
        query={query}
        items={races}
        keyExtractor={race => race.id}
        renderItem={({item, index}) => (
          <CareerRow
            race={item}
            ringNumber={ringNumber}
            isFirst={index === 0}
            isLast={index === races.length - 1}
          />
        )}
        ListHeaderComponent={
          <>
            <PigeonHeader
              ringNumber={ringNumber}
              pigeon={pigeon}
              ownerName={races[0]?.ownerName}
            />
            {races.length > 0 && <CareerSummary races={races} />}
          </>
        }
        skeleton={<RowSkeleton count={4} />}
        emptyState={
          <EmptyState
            icon={Flag}
            title={t('career.emptyTitle')}
            message={t('career.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
