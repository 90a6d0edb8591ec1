import { Screen } from '../../components/Screen';

export function BundleDetailScreen() {
  return <Screen title="BundleDetail">{null}</Screen>;
}
