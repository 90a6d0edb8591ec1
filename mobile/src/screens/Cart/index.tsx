import { Screen } from '../../components/Screen';

export function CartScreen() {
  return <Screen title="Cart">{null}</Screen>;
}
