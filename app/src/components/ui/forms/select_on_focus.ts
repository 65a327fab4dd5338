import type { TextInputProps } from 'react-native';

/** Spread on an input, so that typing replaces what it holds. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };
