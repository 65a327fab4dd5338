import bold from '@assets/generated/bold.ttf';
import icons from '@assets/generated/icons.ttf';
import italic from '@assets/generated/italic.ttf';
import regular from '@assets/generated/regular.ttf';
import semibold from '@assets/generated/semibold.ttf';

export const fontFiles = { regular, italic, semibold, bold, icons };
