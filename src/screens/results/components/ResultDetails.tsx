import {useNavigation} from '@react-navigation/native';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Export from 'iconsax-react-nativejs/dist/esm/Export';
import MessageEdit from 'iconsax-react-nativejs/dist/esm/MessageEdit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import type {MyRaceState} from '../../../hooks/myRaces/useMyRace';
import {useMyPigeons} from '../../../hooks/pigeons/useMyPigeons';
import type {Race, ResultEntry} from '../../../services/api/generated';
import {shareLink} from '../../../services/sharing';
import {
  formatCount,
  formatKnownTotal,
  formatSpeed,
} from '../../../utils/numberFormat';
import {getRingKey} from '../../../utils/ringKey';
import {SpeedBreakdown} from './SpeedBreakdown';

interface ResultDetailsProps {
  race: Race;
  entry: ResultEntry;
  myRace: MyRaceState;
  /** Closes the sheet before another screen opens. */
  onClose: () => void;
}

function RankBadges({
  race,
  entry,
}: Pick<ResultDetailsProps, 'race' | 'entry'>): ReactNode {
  const {t} = useTranslation();
  const rank = formatCount(entry.rank);
  const total = formatKnownTotal(entry.rank, race.entryCount);
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      <Badge
        tone="accent"
        label={
          total
            ? t('results.rankOfTotal', {rank, total})
            : t('results.rank', {rank})
        }
      />
      {entry.rank <= (race.prizeCount ?? 0) && (
        <Badge icon={Cup} tone="warning" label={t('results.inPrizes')} />
      )}
    </View>
  );
}

export function ResultDetails({
  race,
  entry,
  myRace,
  onClose,
}: ResultDetailsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pigeons, query: pigeonsQuery} = useMyPigeons();
  const myResult = myRace.results.find(result => result.id === entry.id);
  const summary = t(
    entry.isProvisional ? 'results.provisionalSummary' : 'results.summary',
    {
      bird: myResult?.pigeonName
        ? `${myResult.pigeonName} (${entry.ringNumber})`
        : entry.ringNumber,
      rank: formatCount(entry.rank),
      race: race.name,
      speed: formatSpeed(entry.speedMpm, race.speedDecimalCount),
    },
  );

  function openHistory(): void {
    onClose();
    navigation.navigate('PigeonDetail', {ringNumber: entry.ringNumber});
  }

  function openCompose(): void {
    const pigeon = pigeons.find(
      ({ringNumber}) => getRingKey(ringNumber) === getRingKey(entry.ringNumber),
    );
    onClose();
    navigation.navigate('Compose', {pigeonId: pigeon?.id, text: summary});
  }

  return (
    <>
      <AppText
        variant="bodyMedium"
        color="textSecondary"
        className="-mt-2 text-center">
        {[myResult?.pigeonName, entry.ownerName].filter(Boolean).join(' · ')}
      </AppText>
      <RankBadges race={race} entry={entry} />
      {entry.isProvisional && (
        <Banner tone="neutral" message={t('results.provisionalMessage')} />
      )}
      {myResult?.claimState === 'claimedByOther' && (
        <Banner message={t('results.claimedByOtherMessage')} />
      )}
      <SpeedBreakdown race={race} entry={entry} />
      <View className="flex-row gap-2">
        <Button
          label={t('career.history')}
          icon={Chart}
          variant="outline"
          size="medium"
          className="grow shrink"
          onPress={openHistory}
        />
        <Button
          label={t('common.share')}
          icon={Export}
          variant="outline"
          size="medium"
          className="grow shrink"
          onPress={() =>
            shareLink(
              summary,
              `races/${race.id}/results?search=${encodeURIComponent(entry.ringNumber)}`,
            )
          }
        />
      </View>
      {myResult?.claimState === 'claimable' && (
        <Button
          label={t('results.claim')}
          onPress={() => myRace.claimResult(myResult)}
        />
      )}
      {myResult?.claimState === 'claimed' && (
        <>
          <Button
            label={t('results.postAboutIt')}
            icon={MessageEdit}
            isLoading={pigeonsQuery.isLoading}
            onPress={openCompose}
          />
          <Button
            label={t('claims.releaseClaim')}
            variant="plain"
            size="small"
            onPress={() => myRace.releaseClaim(myResult)}
          />
        </>
      )}
    </>
  );
}
