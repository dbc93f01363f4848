import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultSummary} from '../../../components/arrivals/ResultSummary';
import {Badge} from '../../../components/base/Badge';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import type {ManagedResult, Race} from '../../../services/api/generated';

interface ManagedResultRowProps {
  race: Race;
  result: ManagedResult;
  isFirst: boolean;
  isLast: boolean;
}

export function ManagedResultRow({
  race,
  result,
  isFirst,
  isLast,
}: ManagedResultRowProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} className="px-2">
      {!isFirst && <Divider className="ml-11 mr-2" />}
      <Touchable
        className="py-0.5 pr-2"
        onPress={() =>
          navigation.navigate('ConsoleResult', {
            raceId: race.id,
            resultId: result.id,
          })
        }>
        <ResultSummary
          race={race}
          ringNumber={result.ringNumber}
          ownerName={result.ownerName}
          result={result}
          isProvisional={result.isProvisional}
          badge={
            result.isClaimed && (
              <Badge label={t('consoleResults.claimed')} tone="positive" />
            )
          }
        />
      </Touchable>
    </CardSegment>
  );
}
