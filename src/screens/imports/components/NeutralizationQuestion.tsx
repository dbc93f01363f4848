import {useNavigation} from '@react-navigation/native';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import type {Race} from '../../../services/api/generated';
import {formatCount} from '../../../utils/numberFormat';
import {PreviewCard} from './PreviewCard';

/** For a file with `arrivalCount` arrivals after the release day, whose speeds depend on the answer. */
export function NeutralizationQuestion({
  race,
  arrivalCount,
}: {
  race: Race;
  arrivalCount: number;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isDeclined, setIsDeclined] = useState(false);
  if (race.neutralization) {
    return (
      <Banner
        tone="accent"
        icon={Moon}
        message={t('imports.night.deducted', race.neutralization)}
      />
    );
  }
  if (isDeclined) {
    return (
      <Banner
        tone="accent"
        icon={Moon}
        message={t('imports.night.counted')}
        link={{label: t('common.undo'), onPress: () => setIsDeclined(false)}}
      />
    );
  }
  return (
    <PreviewCard
      icon={Moon}
      tone="accent"
      title={t('imports.night.title')}
      message={t('imports.night.message', {
        count: arrivalCount,
        total: formatCount(arrivalCount),
      })}>
      <View className="flex-row flex-wrap gap-2 pb-3">
        <Button
          label={t('imports.night.decline')}
          variant="outline"
          size="small"
          className="grow"
          onPress={() => setIsDeclined(true)}
        />
        <Button
          label={t('imports.night.accept')}
          size="small"
          className="grow"
          onPress={() =>
            navigation.navigate('RaceForm', {
              raceId: race.id,
              firstGroup: 'speed',
            })
          }
        />
      </View>
    </PreviewCard>
  );
}
