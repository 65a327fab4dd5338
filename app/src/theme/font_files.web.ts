import bold from '@assets/generated/bold.woff2';
import icons from '@assets/generated/icons.woff2';
import italic from '@assets/generated/italic.woff2';
import regular from '@assets/generated/regular.woff2';
import semibold from '@assets/generated/semibold.woff2';

export const fontFiles = { regular, italic, semibold, bold, icons };
