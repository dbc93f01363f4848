import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {NoticeSections} from '../../components/layout/NoticeSections';
import {LegalDocument} from './components/LegalDocument';

const SECTIONS = [
  {name: 'privateData', icon: Lock, tone: 'positive'},
  {name: 'publicData', icon: Eye, tone: 'accent'},
  {name: 'photos', icon: Gallery, tone: 'positive'},
  {name: 'location', icon: Location, tone: 'accent'},
  {name: 'services', icon: Global, tone: 'positive'},
  {name: 'deletion', icon: Trash, tone: 'warning'},
] as const;

export function PrivacyNoticeScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <LegalDocument
      title={t('me.privacyNotice')}
      introduction={t('legal.privacy.introduction')}>
      <NoticeSections
        sections={SECTIONS.map(({name, ...appearance}) => ({
          ...appearance,
          title: t(`legal.privacy.${name}.title`),
          body: t(`legal.privacy.${name}.body`),
        }))}
      />
    </LegalDocument>
  );
}
