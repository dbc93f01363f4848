import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {TaggedPigeon} from '../../services/api/generated';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {ChevronRightGlyph, PigeonGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {RingText} from '../pigeons/RingText';

/** Links to the race record of a post's pigeon. */
export function PigeonTag({pigeon}: {pigeon: TaggedPigeon}): ReactNode {
  const navigation = useNavigation();
  const {name, ringNumber} = pigeon;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('PigeonDetail', {ringNumber})}
      className="min-h-11 flex-row items-center gap-2 bg-secondarySubtle px-3 py-1">
      <Icon icon={PigeonGlyph} color="textAccent" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText
          variant="bodyStrong"
          color="textAccent"
          numberOfLines={1}
          className="max-w-full">
          {name ?? ringNumber}
        </AppText>
        {name !== null && (
          <RingText
            variant="label"
            color="textSecondary"
            className="max-w-full">
            {ringNumber}
          </RingText>
        )}
      </View>
      <Icon icon={ChevronRightGlyph} size={16} color="textSecondary" />
    </Touchable>
  );
}
