import { type LinkingOptions, type NavigatorScreenParams } from '@react-navigation/native';
import { createURL, parse } from 'expo-linking';
import { Platform } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { getProject } from '../stores/projects';
import { useSession } from '../stores/session';
import { ROUTES, type Screens } from './routes';

export type Root = { Main: NavigatorScreenParams<Screens> };

const BASE = Platform.OS === 'web' ? 'app' : '';

const paths = Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<Root> = {
  prefixes: [createURL('/')],
  config: { path: BASE || undefined, screens: { Main: { screens: paths } } },
};

function namesScreen(url: string): boolean {
  const { scheme, hostname, path } = parse(url);
  // In `yarnshop://library` the first segment is the host; in web and Expo Go addresses it is not.
  const first = scheme && /^(http|exp)s?$/.test(scheme) ? '' : hostname;
  return `${first ?? ''}${path ?? ''}`.replace(/\/$/, '') !== BASE;
}

/** The stack to launch into when no link names a screen: the project that the app was closed in. */
export function resumedState(launchUrl: string | null) {
  const open = usePreferences.getState().openProject;
  if (!open || open.userId !== useSession.getState().user?.id || !getProject(open.projectId))
    return undefined;
  if (launchUrl && namesScreen(launchUrl)) return undefined;
  const routes = [{ name: 'Projects' }, { name: 'Workspace', params: { projectId: open.projectId } }];
  return { routes: [{ name: 'Main', state: { index: 1, routes } }] };
}
