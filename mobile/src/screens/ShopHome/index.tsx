import { Screen } from '../../components/Screen';

export function ShopHomeScreen() {
  return <Screen title="ShopHome">{null}</Screen>;
}
