import {useNavigation} from '@react-navigation/native';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {IconButton} from '../../../components/buttons/IconButton';
import {PigeonGlyph} from '../../../components/icons/glyphs';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import type {MyPigeon} from '../../../hooks/pigeons/useMyPigeons';
import type {CareerRace} from '../../../services/api/generated';
import {formatCount, formatSpeed} from '../../../utils/numberFormat';

interface PostResultButtonProps {
  pigeon: MyPigeon;
  races: CareerRace[];
}

/** Starts a post with the pigeon tagged and, optionally, one of its results as the text. */
export function PostResultButton({
  pigeon,
  races,
}: PostResultButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const results = races.flatMap(
    ({id, name, rank, competitorCount, speedMpm, speedDecimalCount}) =>
      rank === null || speedMpm === null
        ? []
        : {
            id,
            raceName: name,
            summary: t('career.resultSummary', {
              rank,
              total: formatCount(competitorCount),
              speed: formatSpeed(speedMpm, speedDecimalCount),
            }),
          },
  );

  function openCompose(text?: string): void {
    setIsOpen(false);
    navigation.navigate('Compose', {pigeonId: pigeon.id, text});
  }

  return (
    <>
      <IconButton
        icon={Messages2}
        label={t('career.post')}
        onPress={() => (results.length > 0 ? setIsOpen(true) : openCompose())}
      />
      <ModalSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('career.post')}>
        <ListGroup>
          <ListRow
            icon={PigeonGlyph}
            label={t('career.postWithoutResult')}
            onPress={() => openCompose()}
          />
          {results.map(({id, raceName, summary}) => (
            <ListRow
              key={id}
              icon={Medal}
              tone="positive"
              label={raceName}
              description={summary}
              onPress={() =>
                openCompose(
                  t('career.postText', {
                    name: pigeon.name ?? pigeon.ringNumber,
                    raceName,
                    summary,
                  }),
                )
              }
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
