import type {ReactNode} from 'react';
import {View} from 'react-native';
import {EmptyIllustration} from '../artwork/EmptyIllustration';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';
import type {Tone} from '../base/tones';
import {Button, type ButtonProps} from '../buttons/Button';
import type {IconComponent} from '../icons/Icon';
import {IconCircle} from '../icons/IconCircle';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the pigeon illustration, for errors and for states inside a section. */
  icon?: IconComponent;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center py-8">
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={72} />
      ) : (
        <EmptyIllustration />
      )}
      <AppText
        role="heading"
        variant="titleMedium"
        className="mt-4 px-4 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-1.5 px-4 text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-6 min-w-48" />}
    </View>
  );
}

/** An EmptyState in one card row. */
export function CompactState({
  title,
  message,
  icon,
  tone,
  action,
}: EmptyStateProps & {icon: IconComponent}): ReactNode {
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <IconCircle icon={icon} tone={tone} size={44} />
      <View className="flex-1">
        <AppText variant="headline">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {message}
        </AppText>
        {action && (
          <Button
            {...action}
            variant="outline"
            size="small"
            className="mt-2 self-start"
          />
        )}
      </View>
    </Card>
  );
}
