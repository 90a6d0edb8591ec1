import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Project } from '@yarn-shop/core/project/project';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Screen, ScrollBody } from '../../components/Screen';
import { SkeletonRows, StateCard } from '../../components/States';
import { useLibrary } from '../../hooks/useLibrary';
import { usePattern } from '../../hooks/usePattern';
import { useAppNavigation } from '../../navigation/routes';
import { guideFor } from '../../reader/guide';
import { useProjects, useProjectsLoaded, useStorageProblem } from '../../stores/projects';
import { COLUMN, motion, space, themedStyles } from '../../theme';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';
import { StorageNotice } from './StorageNotice';

/** The latest project is nearly always the one opened next, so its pattern is read while the maker looks. */
function ReadAhead({ project: { patternId, size } }: { project: Project }) {
  const { pattern } = usePattern(patternId);
  useEffect(() => {
    const timer = setTimeout(() => guideFor(pattern, size), motion.steady);
    return () => clearTimeout(timer);
  }, [pattern, size]);
  return null;
}

function ProjectList() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const projects = useProjects();
  const loaded = useProjectsLoaded();
  const library = useLibrary().data;
  const patterns = useMemo(() => new Map(library?.map((item) => [item.patternId, item])), [library]);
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
            <ProjectCard project={item} pattern={patterns.get(item.patternId)} onMenu={setMenuFor} />
          </View>
        )}
      />
      {projects[0] && <ReadAhead project={projects[0]} />}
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
          <StorageNotice problem={problem} />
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
