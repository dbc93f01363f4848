import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListGroup, ListRow} from '../../components/base/ListRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PigeonGlyph} from '../../components/icons/glyphs';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {GroupLabel} from '../../components/layout/SectionHeader';
import {StackHeader} from '../../components/layout/StackHeader';
import {listRecentCareers} from '../../hooks/pigeons/useCareer';
import {RingSearchForm} from './components/RingSearchForm';

export function RingSearchScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [recentCareers, setRecentCareers] = useState(listRecentCareers);
  useFocusEffect(useCallback(() => setRecentCareers(listRecentCareers()), []));

  function openCareer(ringNumber: string): void {
    navigation.navigate('PigeonDetail', {ringNumber});
  }

  return (
    <Screen header={<StackHeader title={t('ringSearch.title')} />}>
      <ScrollContent>
        <RingSearchForm onFound={openCareer} />
        {recentCareers.length === 0 ? (
          <EmptyState
            title={t('ringSearch.introTitle')}
            message={t('ringSearch.introMessage')}
          />
        ) : (
          <View>
            <GroupLabel label={t('ringSearch.recent')} />
            <ListGroup>
              {recentCareers.map(({ringNumber, races}) => (
                <ListRow
                  key={ringNumber}
                  icon={PigeonGlyph}
                  label={ringNumber}
                  description={races[0]?.ownerName ?? t('career.emptyTitle')}
                  onPress={() => openCareer(ringNumber)}
                />
              ))}
            </ListGroup>
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}
