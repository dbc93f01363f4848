import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {StackHeader} from '../../../components/layout/StackHeader';
import {OperatorContact} from './OperatorContact';

interface LegalDocumentProps {
  title: string;
  introduction: string;
  children: ReactNode;
}

export function LegalDocument({
  title,
  introduction,
  children,
}: LegalDocumentProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <AppText variant="bodyLarge" className="px-1 pb-1">
          {introduction}
        </AppText>
        {children}
        <SectionHeader title={t('legal.contact')} />
        <OperatorContact />
      </ScrollContent>
    </Screen>
  );
}
