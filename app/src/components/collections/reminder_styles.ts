import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

/** Work that is left to do, above a collection's items. */
export const useReminderStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: space.md,
    borderWidth: BORDER,
    borderBottomWidth: BORDER,
    borderColor: colors.trim,
    backgroundColor: colors.field,
  },
}));
