import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';
import {ShareButton} from '../../../components/buttons/ShareButton';
import {formatNewsSource} from '../../../components/news/newsSource';
import {useApprovedOrganizerId} from '../../../hooks/account/useUserId';
import type {NewsItem} from '../../../services/api/generated';

export function NewsActions({item}: {item: NewsItem}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwnItem = useApprovedOrganizerId() === item.organizerId;
  return (
    <>
      {isOwnItem && (
        <IconButton
          icon={Edit2}
          label={t('newsEditor.edit')}
          onPress={() => navigation.navigate('NewsForm', {newsId: item.id})}
        />
      )}
      <ShareButton
        text={`${item.title}\n${formatNewsSource(item)}`}
        linkPath={`news/${item.id}`}
      />
    </>
  );
}
