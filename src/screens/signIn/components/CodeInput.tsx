import {clsx} from 'clsx';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {SHADOWS} from '../../../constants/shadows';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six cells under one transparent input, so that paste and the system's code autofill work. */
export function CodeInput({
  value,
  hasError,
  onChange,
}: CodeInputProps): ReactNode {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClassName = hasError
    ? 'border-textDanger'
    : 'border-borderControl';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => {
          const isActive = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={isActive ? SHADOWS.focus : undefined}
              className={clsx(
                'h-16 flex-1 items-center justify-center rounded-medium border bg-surfaceRaised',
                isActive ? 'border-secondary' : idleBorderClassName,
              )}>
              {isActive ? (
                <View className="h-7 w-0.5 bg-secondary" />
              ) : (
                <AppText variant="titleLarge">{value[index]}</AppText>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        autoFocus
        caretHidden
        autoComplete="email-otp"
        textContentType="oneTimeCode"
        inputMode="numeric"
        value={value}
        onChangeText={text =>
          onChange(
            text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH),
          )
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS ignores touches on a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
