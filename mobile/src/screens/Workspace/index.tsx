import { Screen } from '../../components/Screen';

export function WorkspaceScreen() {
  return <Screen title="Workspace">{null}</Screen>;
}
