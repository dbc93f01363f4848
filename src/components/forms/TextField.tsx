import {clsx} from 'clsx';
import {useState, type ReactNode, type Ref} from 'react';
import {Platform, TextInput, View, type TextInputProps} from 'react-native';
import {SHADOWS} from '../../constants/shadows';
import {useTheme} from '../../hooks/theme/useTheme';
import {MAX_FONT_SCALE} from '../base/AppText';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isRound?: boolean;
}

/** Android shows letters for the iOS type "numbers-and-punctuation"; its "numeric" keyboard has the dash and the point. */
function resolveKeyboardType(
  keyboardType: TextInputProps['keyboardType'],
): TextInputProps['keyboardType'] {
  return Platform.OS === 'android' && keyboardType === 'numbers-and-punctuation'
    ? 'numeric'
    : keyboardType;
}

export function TextField({
  label,
  hint,
  errorMessage,
  className,
  leading,
  trailing,
  isRound,
  keyboardType,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClassName = errorMessage
    ? 'border-textDanger'
    : 'border-borderControl';
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      className={className}>
      <View
        style={isFocused ? SHADOWS.focus : undefined}
        className={clsx(
          'min-h-12 flex-row items-center gap-2 border bg-surfaceRaised px-3.5',
          isRound ? 'rounded-full' : 'rounded-medium',
          isFocused ? 'border-secondary' : idleBorderClassName,
        )}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardType={resolveKeyboardType(keyboardType)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.iconInactive}
          selectionColor={colors.secondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 self-stretch px-0 font-poppins-medium text-input text-textPrimary',
            inputProps.multiline ? 'min-h-32 py-3' : 'py-2',
          )}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
