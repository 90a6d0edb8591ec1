import { Screen } from '../../components/Screen';

export function OrdersScreen() {
  return <Screen title="Orders">{null}</Screen>;
}
