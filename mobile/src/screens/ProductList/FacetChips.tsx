import type { FacetCounts } from '@yarn-shop/core/api/shop';
import type { Facet } from '@yarn-shop/core/catalog/filters';
import { Chip, ChipGroup } from '../../components/Chip';
import { FAMILY_COLORS } from '../../theme/yarnColors';
import { FACET_NAMES, termName, toggled, type FilterControls } from './filters';

export const dotOf = (term: string) => (FAMILY_COLORS as Record<string, string | undefined>)[term];

export const withCount = (name: string, count: number | undefined) =>
  count === undefined ? name : `${name} (${count})`;

type Props = FilterControls & {
  facet: Facet;
  terms: readonly string[];
  facets: FacetCounts | undefined;
  scroll?: boolean;
};

export function FacetChips({ facet, terms, facets, filters, onChange, scroll }: Props) {
  const counts: Record<string, number> | undefined = facets?.[facet];
  const chosen: string[] = filters[facet];
  return (
    <ChipGroup label={FACET_NAMES[facet]} scroll={scroll}>
      {terms.map((term) => (
        <Chip
          key={term}
          label={withCount(termName(term), counts?.[term])}
          dot={dotOf(term)}
          selected={chosen.includes(term)}
          disabled={counts?.[term] === 0 && !chosen.includes(term)}
          onPress={() => onChange(toggled(filters, facet, term))}
        />
      ))}
    </ChipGroup>
  );
}
