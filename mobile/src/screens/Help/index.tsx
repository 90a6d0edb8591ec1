import { Screen } from '../../components/Screen';

export function HelpScreen() {
  return <Screen title="Help">{null}</Screen>;
}
