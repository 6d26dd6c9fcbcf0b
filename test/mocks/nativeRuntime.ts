import type * as ReactNative from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

/**
 * Stands for an app launch: libraries imported after it start afresh and run
 * their real JavaScript on these native modules.
 */
export function startRuntime(
  platform: PhonePlatform,
  nativeModules: Record<string, object> = {},
): void {
  jest.resetModules();
  const { NativeModules, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, nativeModules);
}

/** Lets every promise that can settle do so. */
export function settle(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
