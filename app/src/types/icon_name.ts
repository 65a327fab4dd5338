import type glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

/** Write names whole, as string literals: the icon font holds only those that the source spells out. */
export type IconName = keyof typeof glyphs;
