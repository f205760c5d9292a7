import {useNavigation, type ParamListBase} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {onlineManager} from '@tanstack/react-query';
import {useMemo} from 'react';
import {hasAccess} from '../../domain/endpoint';
import {useAppStore} from '../shared/redux/hooks';
import {selectAccess, selectCanShowCache} from '../shared/redux/session';
import type {StoreState} from '../shared/redux/store';
import {SIGN_IN, VERIFY_IDENTITY} from './account';
import {HOME} from './home';
import type {Route} from './route';

/** The destination itself, or Sign-in or Verify on the way to it. */
const stepTowards = (next: Route, state: StoreState): Route => {
  const grantedAccess = selectAccess(state);
  const opensOffline =
    next.availableOffline &&
    !onlineManager.isOnline() &&
    selectCanShowCache(state);
  if (hasAccess(grantedAccess, next.access) || opensOffline) {
    return next;
  }
  return {
    ...(grantedAccess === 'guest' ? SIGN_IN : VERIFY_IDENTITY),
    params: {next},
  };
};

type ParamsArgument<Params> = undefined extends Params
  ? [params?: Params]
  : [params: Params];

/** The one way to move between screens, so that each route's access level always applies. */
export const useRouter = () => {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const store = useAppStore();

  return useMemo(() => {
    const going =
      (go: (step: Route) => void) =>
      <Params extends object | undefined>(
        to: Route<Params>,
        ...[params = to.params]: ParamsArgument<NoInfer<Params>>
      ) =>
        go(stepTowards({...to, params}, store.getState()));

    return {
      open: going(({name, params}) => navigation.navigate(name, params)),
      replace: going(({name, params}) => navigation.replace(name, params)),
      /** Goes back to that screen if it is beneath, and otherwise replaces this one. */
      backTo: going(({name, params}) =>
        navigation.popTo(name, params, {merge: true}),
      ),
      /** Ends a flow, so that going back from there leads Home. */
      finishAt: going(({name, params}) =>
        navigation.reset({
          routes:
            name === HOME.name ? [{name}] : [{name: HOME.name}, {name, params}],
        }),
      ),
      back: () => navigation.goBack(),
    };
  }, [navigation, store]);
};
