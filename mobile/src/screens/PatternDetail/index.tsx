import { Screen } from '../../components/Screen';

export function PatternDetailScreen() {
  return <Screen title="PatternDetail">{null}</Screen>;
}
