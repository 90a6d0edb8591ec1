import type { Glossary } from '@yarn-shop/core/pattern/glossary';
import type { ReadLine } from '@yarn-shop/core/pattern/types';
import { memo, type ComponentProps } from 'react';
import { Text as Span } from 'react-native';
import { Text } from '../components/Text';
import { fonts, themedStyles } from '../theme';
import { runsOf, shownText } from './runs';
import { useSheets } from './sheets';
import { TermsSheet } from './TermsSheet';

type Props = ComponentProps<typeof Text> & {
  line: ReadLine;
  allSizes: boolean;
  size: number;
  /** With a glossary, abbreviations are underlined and can be tapped. */
  glossary?: Glossary;
  search?: RegExp | null;
};

/** A browser would break the line after a button, parting "K" from "1". A keyboard reaches terms through the line's details. */
const TERM = { role: 'link', tabIndex: -1 } as const;

const lineHeightFor = (size: number) => Math.round(size * 1.42);

/** A line of a pattern, with the chosen size's numbers in bold. */
export const LineText = memo(function LineText({
  line,
  allSizes,
  size,
  glossary,
  search = null,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const sheets = useSheets();
  const text = shownText(line, allSizes);
  const terms = glossary?.find(text) ?? [];
  const runs = runsOf(allSizes ? [{ text, sized: false }] : line.segments, terms, search);
  return (
    <Text {...rest} style={[{ fontSize: size, lineHeight: lineHeightFor(size) }, style]}>
      {runs.map(({ start, text: part, sized, term, found }) => {
        if (!sized && !term && !found) return part;
        return (
          <Span
            key={start}
            {...(term && TERM)}
            onPress={term && (() => sheets.show(<TermsSheet terms={terms} tapped={term} />))}
            style={[sized && styles.sized, term && styles.term, found && styles.found]}
          >
            {part}
          </Span>
        );
      })}
    </Text>
  );
});

const useStyles = themedStyles((colors) => ({
  sized: { fontFamily: fonts.bold },
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted', textDecorationColor: colors.gold },
  found: { backgroundColor: colors.bronze, color: colors.onBronze },
}));
