import { Screen } from '../../components/Screen';

export function PatternReaderScreen() {
  return <Screen title="PatternReader">{null}</Screen>;
}
