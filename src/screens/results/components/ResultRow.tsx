import {clsx} from 'clsx';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {AppText} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {Button} from '../../../components/buttons/Button';
import {RankBadge} from '../../../components/results/RankBadge';
import type {
  MyResult,
  Race,
  ResultEntry,
} from '../../../services/api/generated';
import {formatArrivalTime} from '../../../services/arrivalFormat';
import {formatSpeed} from '../../../utils/numberFormat';
import {ArrivalHighlight} from './ArrivalHighlight';
import {ResultColumns} from './ResultColumns';

const CLAIM_CLASS_NAMES: Record<MyResult['claimState'], string> = {
  claimed: 'bg-primarySubtle',
  claimable: 'bg-secondarySubtle',
  claimedByOther: 'bg-warningSubtle',
};

interface ResultRowProps extends Pick<
  Race,
  'releaseAt' | 'utcOffset' | 'offsetChange' | 'speedDecimalCount'
> {
  entry: ResultEntry;
  /** Set when the ring is one of the user's pigeons. */
  myResult: MyResult | undefined;
  isRecent: boolean;
  onPress: (entry: ResultEntry) => void;
  onClaim: ((result: MyResult) => void) | undefined;
}

function ClaimPrompt({
  myResult,
  onClaim,
}: {myResult: MyResult} & Pick<ResultRowProps, 'onClaim'>): ReactNode {
  const {t} = useTranslation();
  const {claimState, pigeonName, ringNumber} = myResult;
  if (claimState === 'claimedByOther') {
    return (
      <AppText
        variant="label"
        color="textWarning"
        className="pb-2 pl-[52px] pr-2.5">
        {t('results.claimedByOther')}
      </AppText>
    );
  }
  return (
    <View className="flex-row items-center gap-2 pb-2 pl-[52px] pr-2.5">
      <AppText
        variant="label"
        color="textAccent"
        numberOfLines={2}
        className="flex-1">
        {pigeonName
          ? t('results.yourNamedBird', {name: pigeonName})
          : t('results.yourBird')}
      </AppText>
      <Button
        label={t('results.claim')}
        accessibilityLabel={t('results.claimRing', {ringNumber})}
        size="small"
        className="min-w-20"
        onPress={() => onClaim?.(myResult)}
      />
    </View>
  );
}

function ResultRowContent({
  entry,
  myResult,
  isRecent,
  onPress,
  onClaim,
  ...race
}: ResultRowProps): ReactNode {
  const {t} = useTranslation();
  const isClaimed = myResult?.claimState === 'claimed';
  const owner = isClaimed
    ? [t('results.you'), myResult.pigeonName].filter(Boolean).join(' · ')
    : entry.ownerName;
  const speed = formatSpeed(entry.speedMpm, race.speedDecimalCount);
  const time = formatArrivalTime(entry.arrivalAt, race);
  const rank = t(
    entry.isProvisional ? 'results.provisionalRank' : 'results.rank',
    {rank: entry.rank},
  );
  return (
    <View
      testID="result-row"
      className={clsx(
        'rounded-[18px]',
        myResult && ['my-0.5', CLAIM_CLASS_NAMES[myResult.claimState]],
      )}>
      {isRecent && <ArrivalHighlight key={entry.id} />}
      <Touchable
        aria-label={t('results.rowLabel', {
          rank,
          ringNumber: entry.ringNumber,
          owner,
          speed,
          time,
        })}
        onPress={() => onPress(entry)}
        className="min-h-14 flex-row items-center gap-2 py-1.5 pl-2 pr-2.5">
        <RankBadge rank={entry.rank} isProvisional={entry.isProvisional} />
        <ResultColumns
          ringNumber={entry.ringNumber}
          owner={owner}
          speed={speed}
          time={time}
          isClaimed={isClaimed}
        />
      </Touchable>
      {myResult && !isClaimed && (
        <ClaimPrompt myResult={myResult} onClaim={onClaim} />
      )}
    </View>
  );
}

/** A refetched page has new objects for its unchanged entries, so they are compared by value. */
function arePropsEqual(
  previous: ResultRowProps,
  next: ResultRowProps,
): boolean {
  return (
    shallow(previous.entry, next.entry) &&
    shallow(previous.myResult, next.myResult) &&
    shallow(previous, {
      ...next,
      entry: previous.entry,
      myResult: previous.myResult,
    })
  );
}

export const ResultRow = memo(ResultRowContent, arePropsEqual);
