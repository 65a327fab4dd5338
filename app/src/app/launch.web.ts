import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { Root } from './root';

export function launch(): void {
  // Not from the bundle's top level: to trace even a caught error from there, V8 may parse the whole file again.
  queueMicrotask(() => {
    // The page's policy forbids the `eval` that zod would try.
    z.config({ jitless: true });
    registerRootComponent(Root);
  });
}
