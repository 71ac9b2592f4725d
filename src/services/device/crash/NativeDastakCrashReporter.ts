import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  recordError(name: string, message: string, stack: string): void;
}

/** Null in a build without Firebase's native configuration files. */
export default TurboModuleRegistry.get<Spec>('DastakCrashReporter');
