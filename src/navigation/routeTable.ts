import type {ReactNode} from 'react';

export interface RouteDefinition<Params> {
  screen: (props: {route: {params: Params}}) => ReactNode;
  /** The path of the screen's loftline:// link. */
  path: string;
  /** Converts the link parameters that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** "user" asks a visitor to sign in; an "organizer" screen exists only for an approved organizer. */
  access?: 'user' | 'organizer';
}

export type RouteTable<ParamList> = {
  [Name in keyof ParamList]: RouteDefinition<ParamList[Name]>;
};
