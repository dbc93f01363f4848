import {Children, Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import {ChevronRightGlyph} from '../icons/glyphs';
import {Icon, type IconComponent} from '../icons/Icon';
import {IconCircle} from '../icons/IconCircle';
import {AppText, COMPACT_FONT_SCALE} from './AppText';
import {Card} from './Card';
import {Divider} from './Divider';
import type {Tone} from './tones';
import {Touchable} from './Touchable';

interface ListRowProps {
  icon: IconComponent;
  tone?: Tone;
  label: string;
  description?: string;
  value?: string;
  onPress: () => void;
}

export function ListRow({
  icon,
  tone,
  label,
  description,
  value,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2"
      onPress={onPress}>
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="bodyLarge" className="shrink">
            {label}
          </AppText>
          {value !== undefined && (
            <AppText
              variant="bodyMedium"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="label" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </Touchable>
  );
}

/** A card of ListRow children, with dividers that start at the text. */
export function ListGroup({children}: {children: ReactNode}): ReactNode {
  return (
    <Card className="py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider className="ml-16 mr-4" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
