import { Screen } from '../../components/Screen';

export function ProductDetailScreen() {
  return <Screen title="ProductDetail">{null}</Screen>;
}
