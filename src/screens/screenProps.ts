export interface ScreenProps<Name extends keyof ReactNavigation.RootParamList> {
  route: {params: ReactNavigation.RootParamList[Name]};
}
