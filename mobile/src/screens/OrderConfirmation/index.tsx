import { Screen } from '../../components/Screen';

export function OrderConfirmationScreen() {
  return <Screen title="OrderConfirmation">{null}</Screen>;
}
