import { registerRootComponent } from 'expo';
import { Root } from './root';

export function launch(): void {
  registerRootComponent(Root);
}
