import { Platform } from 'react-native';

/** A browser needs to be told what draws the letters that our typeface lacks. */
export function fontFamily(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}
