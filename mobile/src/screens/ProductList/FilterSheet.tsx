import type { FacetCounts } from '@yarn-shop/core/api/shop';
import { FACET_VOCABULARY, SORTS, type Facet } from '@yarn-shop/core/catalog/filters';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { CheckRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FacetChips, withCount } from './FacetChips';
import { countOf, FACET_NAMES, SORT_NAMES, type FilterControls } from './filters';

const SECTIONS: Facet[] = ['colorFamily', 'weight', 'craft', 'type'];

type Props = FilterControls & {
  facets: FacetCounts | undefined;
  total: number | undefined;
  onClear: () => void;
  onClose: () => void;
};

/** Each choice takes effect at once, so the counts and the button always tell what it leads to. */
export function FilterSheet({ facets, total, onClear, onClose, ...controls }: Props) {
  const { filters, onChange } = controls;
  const buttons = (
    <Row>
      <Button kind="secondary" label="Clear" onPress={onClear} />
      <Button
        label={`Show ${total === undefined ? 'products' : countOf(total)}`}
        onPress={onClose}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Sheet title="Filter and sort" onClose={onClose} footer={buttons}>
      <Column gap="sm">
        <Text variant="label" tone="muted" level={3}>
          Sort
        </Text>
        <ChipGroup role="radiogroup" label="Sort">
          {SORTS.map((sort) => (
            <Chip
              key={sort}
              role="radio"
              label={SORT_NAMES[sort]}
              selected={sort === filters.sort}
              onPress={() => onChange({ sort })}
            />
          ))}
        </ChipGroup>
      </Column>
      {SECTIONS.map((facet) => (
        <Column key={facet} gap="sm">
          <Text variant="label" tone="muted" level={3}>
            {FACET_NAMES[facet]}
          </Text>
          <FacetChips {...controls} facet={facet} terms={FACET_VOCABULARY[facet].terms} facets={facets} />
        </Column>
      ))}
      <CheckRow
        title={withCount('House brand only', facets?.houseBrand)}
        checked={filters.houseBrand}
        onChange={(houseBrand) => onChange({ houseBrand })}
      />
    </Sheet>
  );
}
