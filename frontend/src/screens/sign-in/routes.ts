import type { Routes } from '@/navigation';
import { SignInAgainScreen } from './SignInAgainScreen';

export type SignInParams = {
  SignInAgain: undefined;
};

export const signInRoutes: Routes<SignInParams> = {
  SignInAgain: { component: SignInAgainScreen, title: 'Sign in', path: 'sign-in', kind: 'form' },
};
