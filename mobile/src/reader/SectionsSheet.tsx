import type { ReadLine, Section } from '@yarn-shop/core/pattern/types';
import { View } from 'react-native';
import { Badge } from '../components/Badge';
import { Press } from '../components/Press';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { space, TARGET, themedStyles } from '../theme';

type Props = {
  sections: Section[];
  current: ReadLine | null;
  onChoose: (section: Section) => void;
  onClose: () => void;
};

export function SectionsSheet({ sections, current, onChoose, onClose }: Props) {
  const styles = useStyles();
  const here = sections.filter(({ index }) => index <= (current?.index ?? -1)).pop();
  const choose = (section: Section) => {
    onClose();
    onChoose(section);
  };
  return (
    <Sheet title="Sections" onClose={onClose}>
      {sections.length === 0 && (
        <Text tone="muted">This pattern has no headings. Use Find to move around it.</Text>
      )}
      <View>
        {sections.map((section) => (
          <Press
            key={section.lineId}
            quiet
            testID="section"
            onPress={() => choose(section)}
            style={styles.row}
          >
            <Text
              variant={section.level === 1 ? 'strong' : 'body'}
              style={[styles.title, { paddingLeft: Math.min(2, section.level - 1) * space.lg }]}
            >
              {section.title}
            </Text>
            <View>{section === here && <Badge label="You are here" />}</View>
          </Press>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  title: { flex: 1 },
}));
