import type { OwnedPattern, PatternLine } from '@yarn-shop/core/api/library';
import { lineChanges } from '@yarn-shop/core/pattern/changes';
import { Button } from '../components/Button';
import { Card } from '../components/Layout';
import { Fact } from '../components/Rows';
import { Sheet } from '../components/Sheet';
import { Notice } from '../components/States';
import { Text } from '../components/Text';
import { dismissCorrection } from '../hooks/usePattern';
import { useSheets } from './sheets';

type Props = { pattern: OwnedPattern; linesBefore: PatternLine[] };

const MOST_SHOWN = 100;

function CorrectionSheet({ pattern, linesBefore }: Props) {
  const { close } = useSheets();
  const { lines } = pattern.mobileText;
  const { changed, added, removed } = lineChanges(linesBefore, lines);
  const entries: { id: string; before?: string; after?: string }[] = [
    ...changed,
    ...added.map(({ id, text }) => ({ id, after: text })),
    ...removed.map(({ id, text }) => ({ id, before: text })),
  ];
  const dismiss = () => {
    close();
    dismissCorrection(pattern.patternId);
  };
  return (
    <Sheet title="What changed" onClose={close} footer={<Button label="Got it" onPress={dismiss} />}>
      {entries.length === 0 && (
        <Text tone="muted">The wording is the same. Look at the PDF and the materials.</Text>
      )}
      {entries.slice(0, MOST_SHOWN).map(({ id, before, after }) => (
        <Card key={id} gap="sm">
          <Text variant="strong" tone="bronze">
            {after === undefined ? 'Removed' : `Line ${lines.findIndex((line) => line.id === id) + 1}`}
          </Text>
          <Fact name="Was" value={before} />
          <Fact name={before === undefined ? 'New' : 'Now'} value={after} />
        </Card>
      ))}
      {entries.length > MOST_SHOWN && (
        <Text tone="muted">
          {entries.length - MOST_SHOWN} more lines changed. Read the pattern through again.
        </Text>
      )}
    </Sheet>
  );
}

export function CorrectionNotice(props: Props) {
  const { show } = useSheets();
  return (
    <Notice
      message="The designer has corrected this pattern."
      actions={[{ label: 'See what changed', onPress: () => show(<CorrectionSheet {...props} />) }]}
    />
  );
}
