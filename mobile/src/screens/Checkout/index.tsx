import { Screen } from '../../components/Screen';

export function CheckoutScreen() {
  return <Screen title="Checkout">{null}</Screen>;
}
