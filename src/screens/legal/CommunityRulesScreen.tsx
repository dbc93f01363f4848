import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PigeonGlyph} from '../../components/icons/glyphs';
import {NoticeSections} from '../../components/layout/NoticeSections';
import {LegalDocument} from './components/LegalDocument';

const SECTIONS = [
  {name: 'respect', icon: People, tone: 'accent'},
  {name: 'welfare', icon: PigeonGlyph, tone: 'positive'},
  {name: 'honesty', icon: Verify, tone: 'accent'},
  {name: 'privacy', icon: Lock, tone: 'positive'},
  {name: 'decency', icon: EyeSlash, tone: 'accent'},
  {name: 'enforcement', icon: Warning2, tone: 'warning'},
] as const;

export function CommunityRulesScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <LegalDocument
      title={t('me.communityRules')}
      introduction={t('legal.rules.introduction')}>
      <NoticeSections
        sections={SECTIONS.map(({name, ...appearance}) => ({
          ...appearance,
          title: t(`legal.rules.${name}.title`),
          body: t(`legal.rules.${name}.body`),
        }))}
      />
    </LegalDocument>
  );
}
