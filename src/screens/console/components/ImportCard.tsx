import {useNavigation} from '@react-navigation/native';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionCard} from '../../../components/organizers/ActionCard';
import type {ImportTarget} from '../../../hooks/imports/useImport';
import type {Race} from '../../../services/api/generated';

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
  return (
    <ActionCard
      icon={ICONS_BY_TARGET[target]}
      title={t(`imports.${target}.cardTitle`)}
      description={t(`imports.${target}.cardColumns`)}
      action={{
        label: t('imports.import'),
        accessibilityLabel: t(`imports.${target}.title`),
        onPress: () => navigation.navigate('Import', {raceId: race.id, target}),
      }}
    />
  );
}
