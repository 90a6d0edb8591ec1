import type { LibrarySort } from '@yarn-shop/core/catalog/librarySearch';
import { CRAFTS, termLabel, type Craft } from '@yarn-shop/core/catalog/terms';
import { memo, useState } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { CheckRow } from '../../components/Rows';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { setPreferences, usePreferences } from '../../stores/preferences';

const VIEWS = [
  { value: 'covers', label: 'Covers', icon: 'grid' },
  { value: 'list', label: 'List', icon: 'list' },
] as const;

export const ViewSwitch = memo(function ViewSwitch() {
  const view = usePreferences((preferences) => preferences.libraryView);
  return (
    <Segmented
      label="Show as"
      options={VIEWS}
      value={view}
      onChange={(libraryView) => setPreferences({ libraryView })}
    />
  );
});

const SORTS: LibrarySort[] = ['recent', 'title', 'designer'];

type Props = { craft: Craft | undefined; onCraft: (craft: Craft | undefined) => void };

export const LibraryChips = memo(function LibraryChips({ craft, onCraft }: Props) {
  const sort = usePreferences((preferences) => preferences.librarySort);
  const [sorting, setSorting] = useState(false);
  const sortBy = (librarySort: LibrarySort) => {
    setPreferences({ librarySort });
    setSorting(false);
  };

  return (
    <>
      <ChipGroup scroll label="Sort and craft">
        <Chip
          role="button"
          icon="chevron-down"
          label={termLabel(sort)}
          aria-label={`Sort: ${termLabel(sort)}`}
          onPress={() => setSorting(true)}
        />
        {CRAFTS.map((each) => (
          <Chip
            key={each}
            label={termLabel(each)}
            selected={each === craft}
            onPress={() => onCraft(each === craft ? undefined : each)}
          />
        ))}
      </ChipGroup>
      {sorting && (
        <Sheet title="Sort by" onClose={() => setSorting(false)}>
          <Column role="radiogroup" aria-label="Sort by" gap="xs">
            {SORTS.map((each) => (
              <CheckRow
                key={each}
                role="radio"
                title={termLabel(each)}
                checked={each === sort}
                onChange={() => sortBy(each)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
});
