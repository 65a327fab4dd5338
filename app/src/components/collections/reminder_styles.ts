import { StyleSheet } from 'react-native';
import { BORDER, colors, space } from '@/theme/theme';

/** Work that is left to do, above a collection's items. */
export const reminderStyles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    borderWidth: BORDER,
    borderBottomWidth: BORDER,
    borderColor: colors.trim,
    backgroundColor: colors.field,
  },
});
