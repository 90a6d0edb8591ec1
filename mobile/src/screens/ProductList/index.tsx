import { Screen } from '../../components/Screen';

export function ProductListScreen() {
  return <Screen title="ProductList">{null}</Screen>;
}
