import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {Button} from '../../../components/buttons/Button';
import {PigeonGlyph} from '../../../components/icons/glyphs';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {useMyPigeons} from '../../../hooks/pigeons/useMyPigeons';
import type {PostDraft} from '../../../store/postDraftStore';
import {PigeonChoices} from './PigeonChoices';

export function PigeonTagField({
  control,
}: {
  control: Control<PostDraft>;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {field} = useController({control, name: 'pigeonId'});
  const [isOpen, setIsOpen] = useState(false);
  const pigeon = useMyPigeons().pigeons.find(({id}) => id === field.value);

  function selectPigeon(pigeonId: string | null): void {
    setIsOpen(false);
    field.onChange(pigeonId);
  }

  function addPigeon(): void {
    setIsOpen(false);
    navigation.navigate('PigeonForm');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={PigeonGlyph}
          tone={pigeon ? 'primary' : 'accent'}
          label={
            pigeon
              ? (pigeon.name ?? t('compose.taggedPigeon'))
              : t('compose.tagPigeon')
          }
          description={pigeon?.ringNumber ?? t('compose.tagHint')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <ModalSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('compose.tagPigeon')}>
        <PigeonChoices
          selectedId={field.value}
          onSelect={selectPigeon}
          onAddPigeon={addPigeon}
        />
        {pigeon && (
          <Button
            label={t('compose.removeTag')}
            variant="outline"
            size="medium"
            onPress={() => selectPigeon(null)}
          />
        )}
      </ModalSheet>
    </>
  );
}
