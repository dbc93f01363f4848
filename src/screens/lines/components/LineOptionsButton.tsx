import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import type {ButtonVariant} from '../../../components/buttons/buttonVariants';
import {IconButton} from '../../../components/buttons/IconButton';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {useDispatchAction} from '../../../hooks/actionQueue/useDispatchAction';
import type {MyLine} from '../../../hooks/lines/useSavedLines';
import {requestConfirmation} from '../../../store/confirmationStore';
import {convertToLineCoordinates} from '../../../utils/lineGeometry';
import {LineNameSheet} from './LineNameSheet';

interface LineOptionsButtonProps {
  line: MyLine;
  variant: ButtonVariant;
  onDeleted?: () => void;
}

export function LineOptionsButton({
  line,
  variant,
  onDeleted,
}: LineOptionsButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchAction = useDispatchAction();
  const [openSheet, setOpenSheet] = useState<'options' | 'name'>();
  const {id, name} = line;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function openWeather(): void {
    closeSheet();
    navigation.navigate('LineWeather', {
      ...convertToLineCoordinates(line),
      name,
    });
  }

  function openEditor(): void {
    closeSheet();
    navigation.navigate('DrawLine', {lineId: id});
  }

  async function deleteLine(): Promise<void> {
    closeSheet();
    const isConfirmed = await requestConfirmation({
      title: t('lines.deleteTitle'),
      message: t('lines.deleteMessage', {name}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatchAction({type: 'deleteLine', payload: {id, name}});
      onDeleted?.();
    }
  }

  return (
    <>
      <IconButton
        icon={More}
        label={t('lines.options', {name})}
        variant={variant}
        onPress={() => setOpenSheet('options')}
      />
      <ModalSheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        title={name}>
        <ListGroup>
          <ListRow
            icon={Wind}
            label={t('weather.title')}
            onPress={openWeather}
          />
          <ListRow
            icon={Edit2}
            label={t('lines.rename')}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            icon={Routing}
            label={t('lines.adjust')}
            onPress={openEditor}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            label={t('lines.delete')}
            onPress={() => void deleteLine()}
          />
        </ListGroup>
      </ModalSheet>
      <LineNameSheet
        key={id}
        isOpen={openSheet === 'name'}
        onOpenChange={isOpen => setOpenSheet(isOpen ? 'name' : undefined)}
        line={line}
      />
    </>
  );
}
