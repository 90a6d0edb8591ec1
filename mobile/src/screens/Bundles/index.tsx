import { Screen } from '../../components/Screen';

export function BundlesScreen() {
  return <Screen title="Bundles">{null}</Screen>;
}
