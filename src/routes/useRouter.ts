import {useNavigation, type ParamListBase} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {onlineManager} from '@tanstack/react-query';
import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {hasAccess} from '../../domain/endpoint';
import {useAppStore} from '../shared/redux/hooks';
import {selectAccess, selectCanBypassSignIn} from '../shared/redux/session';
import type {StoreState} from '../shared/redux/store';
import {SIGN_IN, VERIFY_IDENTITY} from './account';
import {HOME} from './home';
import type {Route} from './route';

/** Returns `next`, or the Sign-in or Verify route that must precede it. */
const resolveRoute = (next: Route, state: StoreState): Route => {
  const grantedAccess = selectAccess(state);
  const opensFromCache =
    next.availableOffline &&
    selectCanBypassSignIn(state, onlineManager.isOnline());
  if (hasAccess(grantedAccess, next.access) || opensFromCache) {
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
    const withAccessCheck =
      (navigate: (route: Route) => void) =>
      <Params extends object | undefined>(
        to: Route<Params>,
        ...[params = to.params]: ParamsArgument<NoInfer<Params>>
      ) => {
        // The input stays mounted lower in the stack, and its keyboard must not cover the next screen.
        Keyboard.dismiss();
        navigate(resolveRoute({...to, params}, store.getState()));
      };

    return {
      open: withAccessCheck(({name, params}) =>
        navigation.navigate(name, params),
      ),
      replace: withAccessCheck(({name, params}) =>
        navigation.replace(name, params),
      ),
      /** Goes back to that screen if it is beneath, and otherwise replaces this one. */
      backTo: withAccessCheck(({name, params}) =>
        navigation.popTo(name, params, {merge: true}),
      ),
      /** Ends a flow, so that going back from there leads Home. */
      finishAt: withAccessCheck(({name, params}) =>
        navigation.reset({
          routes:
            name === HOME.name ? [{name}] : [{name: HOME.name}, {name, params}],
        }),
      ),
      back: () => navigation.goBack(),
    };
  }, [navigation, store]);
};
