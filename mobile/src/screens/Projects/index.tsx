import { Screen } from '../../components/Screen';

export function ProjectsScreen() {
  return <Screen title="Projects">{null}</Screen>;
}
