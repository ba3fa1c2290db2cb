import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `name` is one of `APP_ICON_NAMES`. Android applies it when the app next leaves the foreground. */
  setIcon(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppIcon');
