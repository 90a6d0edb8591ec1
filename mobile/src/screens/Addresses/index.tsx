import { Screen } from '../../components/Screen';

export function AddressesScreen() {
  return <Screen title="Addresses">{null}</Screen>;
}
