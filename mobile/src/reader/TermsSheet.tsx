import type { GlossaryMatch } from '@yarn-shop/core/pattern/glossary';
import { Column, Divider } from '../components/Layout';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useSheets } from './sheets';

/** Each abbreviation once, however often the line uses it. */
export function TermList({ terms }: { terms: GlossaryMatch[] }) {
  const distinct = new Map(terms.map((match) => [match.meaning, match.term]));
  return [...distinct].map(([meaning, term]) => (
    <Text key={meaning} tone="muted">
      <Text variant="strong">{term}</Text>
      {`  ${meaning}`}
    </Text>
  ));
}

/** The tapped abbreviation leads. The line's others follow, as a short one is easy to miss with a thumb. */
export function TermsSheet({ terms, tapped }: { terms: GlossaryMatch[]; tapped: GlossaryMatch }) {
  const others = terms.filter(({ meaning }) => meaning !== tapped.meaning);
  return (
    <Sheet title="Abbreviation" onClose={useSheets().close}>
      <Column gap="xs">
        <Text variant="figure" tone="bronze">
          {tapped.term}
        </Text>
        <Text testID="term-meaning">{tapped.meaning}</Text>
        <Text variant="small" tone="muted">
          {tapped.own ? 'From this pattern' : 'From the shop’s glossary'}
        </Text>
      </Column>
      {others.length > 0 && (
        <Column gap="sm">
          <Divider />
          <Text variant="label" tone="muted">
            Also in this line
          </Text>
          <TermList terms={others} />
        </Column>
      )}
    </Sheet>
  );
}
