import type { OwnedPattern } from '@yarn-shop/core/api/library';
import { glossaryFor, type Glossary } from '@yarn-shop/core/pattern/glossary';
import { readPattern } from '@yarn-shop/core/pattern/reading';
import type { Guide } from '@yarn-shop/core/project/follow';
import { useMemo } from 'react';

export type ReaderGuide = Guide & { glossary: Glossary };

/** The pattern read for a size. There is none while it loads, or once a refund has taken its text. */
export function useGuide(pattern: OwnedPattern | undefined, size: string | null): ReaderGuide | undefined {
  return useMemo(() => {
    if (!pattern?.mobileText.lines.length) return undefined;
    return {
      reading: readPattern(pattern.mobileText.lines, pattern.sizes, size),
      goneLines: pattern.goneLines,
      glossary: glossaryFor(pattern),
    };
  }, [pattern, size]);
}
