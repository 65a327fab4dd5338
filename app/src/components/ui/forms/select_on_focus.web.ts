import type { TextInputProps } from 'react-native';

/** `selectTextOnFocus` selects in a timer, and so can select, and lose, the first digit of a price. */
export const selectOnFocus: TextInputProps = {
  onFocus: (event) => (event.target as unknown as HTMLInputElement).select(),
};
