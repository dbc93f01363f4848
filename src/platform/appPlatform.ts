import type {ComponentType, PropsWithChildren} from 'react';
import type {
  AppStateSource,
  Clock,
  Connectivity,
  CrashReporter,
  LocaleSource,
  ScreenLock,
  SystemAppearance,
} from './device';
import type {
  DocumentPicker,
  FileStorage,
  ImagePicker,
  ShareSheet,
} from './files';
import type {LocationService, PermissionService} from './location';
import type {NotificationService} from './notifications';
import type {PushService} from './push';
import type {KeyValueStorage, TokenStorage} from './storage';
import type {DateTimePickerProps, GradientProps, MapViewProps} from './views';

/** Everything that needs a phone. The entry point passes native adapters or fakes to App. */
export interface AppPlatform {
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  appState: AppStateSource;
  clock: Clock;
  locale: LocaleSource;
  appearance: SystemAppearance;
  screenLock: ScreenLock;
  location: LocationService;
  permissions: PermissionService;
  notifications: NotificationService;
  push: PushService;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  crashReporter: CrashReporter;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  MapView: ComponentType<MapViewProps>;
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A dialog opens when DateTimePicker mounts; an inline picker needs a container. */
  dateTimePickerPresentation: 'dialog' | 'inline';
}

// A module variable rather than a React context, because stores and services run outside React.
let currentPlatform: AppPlatform | undefined;

export function setPlatform(platform: AppPlatform): void {
  currentPlatform = platform;
}

export function getPlatform(): AppPlatform {
  if (!currentPlatform) {
    throw new Error('getPlatform was called before setPlatform');
  }
  return currentPlatform;
}
