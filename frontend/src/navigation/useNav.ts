import {
  StackActions,
  useNavigation,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { TABS, TABS_SCREEN } from './route-types';
import type { ScreenParams } from './routes';

export type ScreenName = keyof ScreenParams;

type Go = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [ScreenParams[Name]?] : [ScreenParams[Name]]
) => void;

export interface Nav {
  /** Opens a screen over this one, or switches to a tab. */
  navigate: Go;
  /** Opens a screen in place of this one. */
  replace: Go;
  /** Closes screens until the named one is on top. */
  popTo: Go;
  goBack: () => void;
}

export function useNav(): Nav {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  return useMemo(() => {
    const go =
      (inStack: (name: string, params?: object) => void): Go =>
      (name, ...[params]) => {
        if (!(name in TABS)) inStack(name, params);
        else navigation.navigate(TABS_SCREEN, { screen: name, params }, { pop: true });
      };
    return {
      navigate: go((name, params) => navigation.navigate(name, params)),
      replace: go((name, params) => navigation.dispatch(StackActions.replace(name, params))),
      popTo: go((name, params) => navigation.dispatch(StackActions.popTo(name, params))),
      goBack: () => navigation.goBack(),
    };
  }, [navigation]);
}

type ParamsOf<Params> = undefined extends Params ? Partial<NonNullable<Params>> : Params;

/** The current screen's params: `const { horseId } = useParams<'Horse'>()`. */
export function useParams<Name extends ScreenName>(): ParamsOf<ScreenParams[Name]> {
  const params: unknown = useRoute().params ?? {};
  return params as ParamsOf<ScreenParams[Name]>;
}
