import {useNavigation} from '@react-navigation/native';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StandingPigeon} from '../../../components/artwork/StandingPigeon';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {TouchableCard} from '../../../components/base/Card';
import {Touchable} from '../../../components/base/Touchable';
import {Icon, type IconComponent} from '../../../components/icons/Icon';
import {useSavedLines} from '../../../hooks/lines/useSavedLines';
import {useMyPigeons} from '../../../hooks/pigeons/useMyPigeons';
import {useTrainingReleases} from '../../../hooks/trainingReleases/useTrainingReleases';

interface RecordTileProps {
  label: string;
  /** Undefined until the records have loaded. */
  recordCount: number | undefined;
  icon: IconComponent;
  onPress: () => void;
}

function RecordTile({
  label,
  recordCount,
  icon,
  onPress,
}: RecordTileProps): ReactNode {
  return (
    <TouchableCard
      className="min-h-[82px] grow justify-center px-4 py-3"
      onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <AppText variant="titleMedium">{recordCount ?? '–'}</AppText>
        <Icon icon={icon} variant="Bold" color="textAccent" />
      </View>
      <AppText variant="bodyMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </TouchableCard>
  );
}

export function RecordTiles(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pigeons, query: pigeonQuery} = useMyPigeons();
  const {releases, query: releaseQuery} = useTrainingReleases();
  const {lines, query: lineQuery} = useSavedLines();
  return (
    <View className="flex-row gap-2.5">
      <Touchable
        className="w-[42%] overflow-hidden rounded-large border border-border bg-primarySubtle px-4 pb-24 pt-3.5"
        onPress={() => navigation.navigate('MyPigeons')}>
        <View className="absolute -bottom-12 -right-7 h-36 w-36 rounded-full bg-primary opacity-50" />
        <View className="absolute -bottom-7 right-3">
          <StandingPigeon width={124} />
        </View>
        <AppText variant="titleMedium">
          {pigeonQuery.data ? pigeons.length : '–'}
        </AppText>
        <AppText
          variant="bodyMedium"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('pigeons.title')}
        </AppText>
      </Touchable>
      <View className="flex-1 gap-2.5">
        <RecordTile
          label={t('me.trainingReleases')}
          recordCount={releaseQuery.data ? releases.length : undefined}
          icon={Timer1}
          onPress={() => navigation.navigate('TrainingReleases')}
        />
        <RecordTile
          label={t('me.savedLines')}
          recordCount={lineQuery.data ? lines.length : undefined}
          icon={Routing}
          onPress={() => navigation.navigate('SavedLines')}
        />
      </View>
    </View>
  );
}
