import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/icons/Icon';

export function FileHeading({
  name,
  detail,
}: {
  name: string;
  detail?: string;
}): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-2 py-2">
      <Icon icon={DocumentText} size={20} color="textSecondary" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink grow">
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
