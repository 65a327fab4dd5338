import type { ReactNode } from 'react';

/** A browser resizes the page for its keyboard. */
function Plain({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { ScrollView as FieldScroll } from 'react-native';
export { Plain as AboveKeyboard, Plain as InputRoot };
