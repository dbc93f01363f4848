import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {PlusGlyph} from '../../components/icons/glyphs';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {StackHeader} from '../../components/layout/StackHeader';
import {useApprovedOrganizerId} from '../../hooks/account/useUserId';
import {ConsoleRaceList} from './components/ConsoleRaceList';
import {OrganizerSummary} from './components/OrganizerSummary';

export function ConsoleScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const organizerId = useApprovedOrganizerId();
  return (
    <Screen header={<StackHeader title={t('me.organizerConsole')} />}>
      {organizerId !== undefined && (
        <ConsoleRaceList
          organizerId={organizerId}
          header={<OrganizerSummary organizerId={organizerId} />}
        />
      )}
      <ScreenFooter>
        <Button
          label={t('console.newRace')}
          icon={PlusGlyph}
          onPress={() => navigation.navigate('RaceForm')}
        />
      </ScreenFooter>
    </Screen>
  );
}
