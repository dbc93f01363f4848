import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../../components/feedback/Skeleton';
import {useOperator} from '../../../hooks/moderation/useOperator';
import {showToast} from '../../../services/toast';

export function OperatorContact(): ReactNode {
  const {t} = useTranslation();
  const query = useOperator();
  if (!query.data) {
    return (
      <QueryFallback
        isCompact
        query={query}
        skeleton={<RowSkeleton count={1} />}
      />
    );
  }
  const email = query.data.contactEmail;

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({message: t('legal.noMailApp', {email}), tone: 'error'}),
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon={Sms}
        label={t('legal.writeToUs')}
        description={email}
        onPress={openMailApp}
      />
    </ListGroup>
  );
}
