import { Chip, ChipGroup } from './Chip';
import { Column } from './Layout';
import { Text } from './Text';

type Props = {
  sizes: string[];
  value: string | undefined;
  onChange: (size: string) => void;
  testID?: string;
};

export function SizeChips({ sizes, value, onChange, testID = 'size-option' }: Props) {
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted" aria-hidden>
        Size
      </Text>
      <ChipGroup role="radiogroup" label="Size">
        {sizes.map((size) => (
          <Chip
            key={size}
            role="radio"
            testID={testID}
            label={size}
            selected={size === value}
            onPress={() => onChange(size)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
