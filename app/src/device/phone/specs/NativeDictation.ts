import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Speech recognition that never leaves the phone: DictationModule.kt and OVTDictation.mm. */
export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  /** Settles when listening ends. Hearing nothing is no failure. */
  listen(tag: string): Promise<void>;
  stop(): void;
  /** All the words heard so far. */
  readonly onWords: CodegenTypes.EventEmitter<string>;
}

export const NativeDictation = TurboModuleRegistry.getEnforcing<Spec>('Dictation');
