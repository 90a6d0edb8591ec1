import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return <Screen title="SignIn">{null}</Screen>;
}
export const SignInGate = SignInScreen;
export const SignUpScreen = SignInScreen;
