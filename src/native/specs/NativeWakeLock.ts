import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Android's partial wake lock, which keeps the CPU running while the screen is off. */
export interface Spec extends TurboModule {
  acquire(): void;
  release(): void;
}

/** Null on iOS. Codegen reads this file; WakeLockModule.kt implements it. */
export default TurboModuleRegistry.get<Spec>('WakeLock');
