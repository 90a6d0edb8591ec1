import { Screen } from '../../components/Screen';

export function PointsScreen() {
  return <Screen title="Points">{null}</Screen>;
}
