import type {ColorScheme} from '../constants/colors';

export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateSource {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  getTimeMs(): number;
}

export interface LocaleSource {
  /** Returns the user's languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
}

export interface SystemAppearance {
  /** Sets the theme of system controls such as the keyboard and date dialogs. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface ScreenLock {
  setKeepAwake(isAwake: boolean): void;
}
