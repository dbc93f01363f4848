export function usePushNotifications(): void {
  return undefined;
}
