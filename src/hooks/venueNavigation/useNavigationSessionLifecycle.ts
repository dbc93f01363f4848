export function useNavigationSessionLifecycle(): void {
  return undefined;
}
