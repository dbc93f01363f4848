import {Platform, type TextInputProps} from 'react-native';

/** A foreign ring has letters. The iOS number layout has a key that switches to them; Android's has none. */
export const RING_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
} satisfies TextInputProps;
