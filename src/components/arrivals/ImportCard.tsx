import {useNavigation} from '@react-navigation/native';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import type {ImportTarget} from '../../hooks/imports/useImport';
import type {Race} from '../../services/api/generated';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';
import {Button} from '../buttons/Button';
import {IconCircle} from '../icons/IconCircle';

const ICONS_BY_TARGET = {results: DocumentUpload, entries: ClipboardText};

export function ImportCard({
  race,
  target,
}: {
  race: Race;
  target: ImportTarget;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card className="flex-row items-center gap-2.5 px-3.5 py-2.5">
      {!isNarrowScreen && (
        <IconCircle icon={ICONS_BY_TARGET[target]} size={44} />
      )}
      <View className="flex-1">
        <AppText variant="headline">{t(`imports.${target}.cardTitle`)}</AppText>
        <AppText variant="label" color="textSecondary">
          {t(`imports.${target}.cardColumns`)}
        </AppText>
      </View>
      <Button
        label={t('imports.import')}
        accessibilityLabel={t(`imports.${target}.title`)}
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('Import', {raceId: race.id, target})}
      />
    </Card>
  );
}
