import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

/** `label` names what is counted, such as "quantity". */
export function Stepper({ label, value, min, max, step = 1, onChange }: Props) {
  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        filled
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, Math.min(max, value - step)))}
      />
      <Text variant="figure" center aria-live="polite" style={{ minWidth: 36 }}>
        {value}
      </Text>
      <IconButton
        filled
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
