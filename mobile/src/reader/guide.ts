import type { OwnedPattern } from '@yarn-shop/core/api/library';
import { glossaryFor, type Glossary } from '@yarn-shop/core/pattern/glossary';
import { readPattern } from '@yarn-shop/core/pattern/reading';
import type { Guide } from '@yarn-shop/core/project/follow';

export type ReaderGuide = Guide & { glossary: Glossary };

const guides = new WeakMap<OwnedPattern, Map<string | null, ReaderGuide>>();

/** The pattern, read once for each size. There is none while it loads, or once a refund has taken its text. */
export function guideFor(pattern: OwnedPattern | undefined, size: string | null): ReaderGuide | undefined {
  if (!pattern?.mobileText.lines.length) return undefined;
  const bySize = guides.get(pattern) ?? new Map<string | null, ReaderGuide>();
  const guide = bySize.get(size) ?? {
    reading: readPattern(pattern.mobileText.lines, pattern.sizes, size),
    goneLines: pattern.goneLines,
    glossary: glossaryFor(pattern),
  };
  guides.set(pattern, bySize.set(size, guide));
  return guide;
}
