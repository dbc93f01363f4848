import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/base/Badge';
import {Divider} from '../../../components/base/Divider';
import {formatCount} from '../../../utils/numberFormat';

function LabelledDivider({children}: {children: ReactNode}): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-2.5 py-1.5">
      <Divider className="flex-1" />
      {children}
      <Divider className="flex-1" />
    </View>
  );
}

export function PrizeLine({prizeCount}: {prizeCount: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <LabelledDivider>
      <Badge
        icon={Cup}
        tone="warning"
        label={t('results.prizeLine', {total: formatCount(prizeCount)})}
      />
    </LabelledDivider>
  );
}

export function ProvisionalLine(): ReactNode {
  const {t} = useTranslation();
  return (
    <LabelledDivider>
      <Badge
        icon={Timer1}
        tone="neutral"
        label={t('results.provisionalLine')}
      />
    </LabelledDivider>
  );
}
