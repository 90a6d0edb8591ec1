import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import type { IconName } from '../components/Icon';
import { Segmented } from '../components/Segmented';
import { radius, space, themedStyles } from '../theme';
import type { Lines } from './LineList';

const FORMATS = [
  { value: 'text', label: 'Text', testID: 'read-text' },
  { value: 'pdf', label: 'PDF', testID: 'read-pdf' },
] as const;

export type Tool = 'find' | 'size';

type Props = Pick<Lines, 'onView'> & {
  showPdf: boolean;
  sizeControl: ReactNode;
  tool: Tool | undefined;
  onTool: (tool: Tool | undefined) => void;
  onSections: () => void;
};

export const Toolbar = memo(function Toolbar({
  showPdf,
  onView,
  sizeControl,
  tool,
  onTool,
  onSections,
}: Props) {
  const styles = useStyles();
  const toolButton = (name: Tool, icon: IconName, label: string) => (
    <IconButton
      icon={icon}
      label={label}
      aria-expanded={tool === name}
      tone={tool === name ? 'onBronze' : 'ink'}
      onPress={() => onTool(tool === name ? undefined : name)}
      style={tool === name && styles.open}
    />
  );
  return (
    <View style={styles.toolbar}>
      <Segmented
        label="Format"
        options={FORMATS}
        value={showPdf ? 'pdf' : 'text'}
        onChange={(format) => {
          onTool(undefined);
          onView({ showPdf: format === 'pdf' });
        }}
      />
      {!showPdf && (
        <>
          <View style={styles.size}>{sizeControl}</View>
          <IconButton icon="list" label="Sections" onPress={onSections} />
          {toolButton('find', 'search', 'Find')}
          {toolButton('size', 'type', 'Text size')}
        </>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  size: { flex: 1, minWidth: 56, alignItems: 'flex-start', paddingLeft: space.xs },
  open: { borderRadius: radius.button, backgroundColor: colors.bronze },
}));
