import type {ReactNode} from 'react';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';

export function FieldGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
