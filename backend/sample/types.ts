import type { PatternInfo, SizeRow } from '@yarn-shop/core/api/catalog';
import type { Craft } from '@yarn-shop/core/catalog/terms';

/** A sample pattern. Its product's id is `id`, and its one variant's is `<id>-digital`. */
export type SamplePattern = {
  id: string;
  title: string;
  designer: string;
  craft: Craft;
  priceCents: number;
  description: string;
  skillLevel: PatternInfo['skillLevel'];
  crochetTerms: PatternInfo['crochetTerms'];
  gauge: string;
  tools: string[];
  abbreviations: Record<string, string>;
  sizeTable: SizeRow[];
  /** The pattern's text, one instruction a line. */
  lines: string[];
};
