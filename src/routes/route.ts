import type {ComponentType} from 'react';
import type {Access} from '../../domain/endpoint';
import type {ConsentKind} from '../../domain/privacy/schemas';

/** The other consents are given on the form that collects their data. */
export type RouteConsent = Extract<
  ConsentKind,
  'privacy_notice' | 'health_data'
>;

export interface Route<Params extends object | undefined = object | undefined> {
  name: string;
  access: Access;
  /** Also opens offline with no session, on the last resident's saved data. */
  availableOffline?: boolean;
  /** Consent that the user must give before the screen renders. */
  consent?: RouteConsent;
  params?: Params;
}

export const defineRoute = <Params extends object | undefined = undefined>(
  name: string,
  access: Access,
  options?: Pick<Route, 'availableOffline' | 'consent'>,
): Route<Params> => ({name, access, ...options});

export type ScreenProps<R> =
  R extends Route<infer Params> ? {route: {params: Params}} : never;

export interface ScreenEntry extends Pick<Route, 'name' | 'consent'> {
  component: ComponentType;
}

export const defineScreen = <Params extends object | undefined>(
  {name, consent}: Route<Params>,
  component: ComponentType<{route: {params: NoInfer<Params>}}>,
): ScreenEntry => ({name, consent, component: component as ComponentType});
