import type { OwnedPattern } from '@yarn-shop/core/api/library';
import type { ReadLine } from '@yarn-shop/core/pattern/types';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import type { IconName } from '../components/Icon';
import { Segmented } from '../components/Segmented';
import { Text } from '../components/Text';
import { PdfPane } from '../pdf/PdfPane';
import { radius, space, themedStyles } from '../theme';
import { Finder } from './Finder';
import { LineList, type LineListHandle, type Lines } from './LineList';
import { SectionsSheet } from './SectionsSheet';
import { useSheets } from './sheets';
import { TextSize } from './TextSize';

const FORMATS = [
  { value: 'text', label: 'Text', testID: 'read-text' },
  { value: 'pdf', label: 'PDF', testID: 'read-pdf' },
] as const;

type Tool = 'size' | 'find';
type Found = { search: RegExp | null; line?: ReadLine };

type Props = Lines & {
  pattern: OwnedPattern;
  /** Chooses whose numbers show. */
  sizeControl: ReactNode;
};

/** A pattern as text under a highlighter, or as its PDF. */
export function Reader({ pattern, sizeControl, ...lines }: Props) {
  const { guide, view, onView, current, related = [] } = lines;
  const styles = useStyles();
  const { show } = useSheets();
  const list = useRef<LineListHandle>(null);
  const [tool, setTool] = useState<Tool>();
  const [found, setFound] = useState<Found>();

  const choose = (chosen: Tool | undefined) => {
    setTool(chosen);
    setFound(undefined);
  };
  const toolButton = (name: Tool, icon: IconName, label: string) => (
    <IconButton
      icon={icon}
      label={label}
      aria-expanded={tool === name}
      tone={tool === name ? 'onBronze' : 'ink'}
      onPress={() => choose(tool === name ? undefined : name)}
      style={tool === name && styles.open}
    />
  );
  const showSections = () =>
    show(
      <SectionsSheet
        sections={guide.reading.sections}
        current={current}
        onChoose={({ index }) => list.current?.show(index, false)}
      />,
    );
  const find = (search: RegExp | null, line: ReadLine | undefined) => {
    setFound({ search, line });
    if (line) list.current?.show(line.index, true);
  };

  return (
    <View style={styles.fill}>
      <View style={styles.tools}>
        <View style={styles.toolbar}>
          <Segmented
            label="Format"
            options={FORMATS}
            value={view.showPdf ? 'pdf' : 'text'}
            onChange={(format) => {
              choose(undefined);
              onView({ showPdf: format === 'pdf' });
            }}
          />
          {!view.showPdf && (
            <>
              <View style={styles.size}>{sizeControl}</View>
              <IconButton icon="list" label="Sections" onPress={showSections} />
              {toolButton('find', 'search', 'Find')}
              {toolButton('size', 'type', 'Text size')}
            </>
          )}
        </View>
        {pattern.crochetTerms && !tool && (
          <Text variant="small" tone="muted" center>
            Written in {pattern.crochetTerms} terms
          </Text>
        )}
        {tool === 'size' && <TextSize size={view.textSize} onChange={(textSize) => onView({ textSize })} />}
        {tool === 'find' && (
          <Finder
            lines={guide.reading.lines}
            allSizes={view.showAllSizes}
            from={current?.index ?? 0}
            onFind={find}
          />
        )}
      </View>
      {view.showPdf ? (
        <View style={styles.fill}>
          <PdfPane
            pattern={pattern}
            view={{ page: view.pdfPage, zoom: view.pdfZoom, ruler: view.pdfRuler }}
            onViewChange={({ page, zoom, ruler }) =>
              onView({ pdfPage: page, pdfZoom: zoom, pdfRuler: ruler })
            }
          />
        </View>
      ) : (
        <LineList
          {...lines}
          ref={list}
          search={found?.search ?? null}
          related={found?.line ? [found.line] : related}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1, minWidth: 0 },
  tools: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  size: { flex: 1, minWidth: 56, alignItems: 'flex-start', paddingLeft: space.xs },
  open: { borderRadius: radius.button, backgroundColor: colors.bronze },
}));
