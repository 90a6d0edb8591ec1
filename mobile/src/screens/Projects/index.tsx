import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Screen, ScrollBody } from '../../components/Screen';
import { Notice, SkeletonRows, StateCard } from '../../components/States';
import { useLibrary } from '../../hooks/useLibrary';
import { useAppNavigation } from '../../navigation/routes';
import {
  dismissStorageProblem,
  useProjects,
  useProjectsLoaded,
  useStorageProblem,
} from '../../stores/projects';
import { COLUMN, space, themedStyles } from '../../theme';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

function ProjectList() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const projects = useProjects();
  const loaded = useProjectsLoaded();
  const library = useLibrary().data;
  const covers = useMemo(
    () => new Map(library?.map(({ patternId, coverUrl }) => [patternId, coverUrl])),
    [library],
  );
  const [menuFor, setMenuFor] = useState<string>();

  if (projects.length === 0) {
    return (
      <ScrollBody>
        {loaded ? (
          <StateCard
            icon="layers"
            title="No projects yet"
            message="Start one from any pattern in your library. It keeps your size, count, place and notes together."
            action={{ label: 'Open your library', onPress: () => navigation.navigate('Library') }}
          />
        ) : (
          <SkeletonRows />
        )}
      </ScrollBody>
    );
  }
  return (
    <>
      <FlashList
        data={projects}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ProjectCard project={item} coverUrl={covers.get(item.patternId)} onMenu={setMenuFor} />
          </View>
        )}
      />
      {menuFor && <ProjectMenu projectId={menuFor} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

export function ProjectsScreen() {
  const styles = useStyles();
  const problem = useStorageProblem();
  // Under an open workspace the list would otherwise be sorted and drawn again on every tap.
  const focused = useIsFocused();
  return (
    <Screen title="Projects">
      {problem && (
        <View style={styles.item}>
          <Notice
            tone="error"
            message={problem}
            actions={[{ label: 'Dismiss', onPress: dismissStorageProblem }]}
          />
        </View>
      )}
      {focused && <ProjectList />}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  list: { paddingBottom: space.xl },
  item: {
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
}));
