import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {ListGroup} from '../../../components/base/ListRow';
import {Touchable} from '../../../components/base/Touchable';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../../components/feedback/Skeleton';
import {SearchField} from '../../../components/forms/SearchField';
import {CheckGlyph, PigeonGlyph} from '../../../components/icons/glyphs';
import {IconCircle} from '../../../components/icons/IconCircle';
import {PigeonPhoto} from '../../../components/pigeons/PigeonPhoto';
import {RingText} from '../../../components/pigeons/RingText';
import {useMyPigeons, type MyPigeon} from '../../../hooks/pigeons/useMyPigeons';
import {filterPigeons} from '../../../utils/pigeonSearch';

/** A loft can hold hundreds of birds; past this count the user searches. */
const MAX_ROW_COUNT = 8;

interface PigeonChoiceProps {
  pigeon: MyPigeon;
  isSelected: boolean;
  onPress: () => void;
}

function PigeonChoice({
  pigeon,
  isSelected,
  onPress,
}: PigeonChoiceProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-2.5 py-2 pl-2.5 pr-4">
      <PigeonPhoto photo={pigeon.photo} size={44} />
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {pigeon.name ?? pigeon.ringNumber}
        </AppText>
        {pigeon.name !== null && (
          <RingText variant="label" color="textSecondary">
            {pigeon.ringNumber}
          </RingText>
        )}
      </View>
      {isSelected && <IconCircle icon={CheckGlyph} tone="primary" size={28} />}
    </Touchable>
  );
}

interface PigeonChoicesProps {
  selectedId: string | null;
  onSelect: (pigeonId: string) => void;
  onAddPigeon: () => void;
}

export function PigeonChoices({
  selectedId,
  onSelect,
  onAddPigeon,
}: PigeonChoicesProps): ReactNode {
  const {t} = useTranslation();
  const {pigeons, query} = useMyPigeons();
  const [search, setSearch] = useState('');
  if (pigeons.length === 0) {
    return query.data === undefined ? (
      <QueryFallback query={query} skeleton={<RowSkeleton count={3} />} />
    ) : (
      <EmptyState
        icon={PigeonGlyph}
        title={t('pigeons.emptyTitle')}
        message={t('compose.noPigeonsMessage')}
        action={{label: t('pigeons.add'), onPress: onAddPigeon}}
      />
    );
  }
  const visiblePigeons = filterPigeons(pigeons, search).slice(0, MAX_ROW_COUNT);
  return (
    <>
      {pigeons.length > MAX_ROW_COUNT && (
        <>
          <SearchField
            placeholder={t('compose.searchPigeons')}
            value={search}
            onChangeText={setSearch}
          />
          <AppText variant="labelSmall" color="textSecondary" className="px-1">
            {t('compose.visiblePigeons', {
              visible: visiblePigeons.length,
              total: pigeons.length,
            })}
          </AppText>
        </>
      )}
      {visiblePigeons.length > 0 && (
        <ListGroup>
          {visiblePigeons.map(pigeon => (
            <PigeonChoice
              key={pigeon.id}
              pigeon={pigeon}
              isSelected={pigeon.id === selectedId}
              onPress={() => onSelect(pigeon.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
