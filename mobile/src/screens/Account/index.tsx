import { Screen } from '../../components/Screen';

export function AccountScreen() {
  return <Screen title="Account">{null}</Screen>;
}
