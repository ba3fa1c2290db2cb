import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Holds the link of an App Intent until JavaScript reads it. The module exists on iOS only. */
export interface Spec extends TurboModule {
  /** Returns the pending link and clears it. */
  consumePendingLink(): Promise<string | null>;
  readonly onPendingLink: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativePendingLink');
