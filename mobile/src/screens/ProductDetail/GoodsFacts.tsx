import type { Product, Variant } from '@yarn-shop/core/api/catalog';
import { termLabel, WEIGHT_ALIASES } from '@yarn-shop/core/catalog/terms';
import { formatYards } from '@yarn-shop/core/catalog/yardage';
import { Card } from '../../components/Layout';
import { Fact } from '../../components/Rows';
import { Text } from '../../components/Text';

const LOW_STOCK = 10;

/** "200 yd (183 m) / 100 g", or as much of it as is known. */
export const putUp = ({ yardsPerUnit, gramsPerUnit }: Product) =>
  [yardsPerUnit && formatYards(yardsPerUnit), gramsPerUnit && `${gramsPerUnit} g`]
    .filter(Boolean)
    .join(' / ');

export function StockLine({ variant: { stock } }: { variant: Variant }) {
  if (stock === null) return null;
  const [tone, text] =
    stock === 0
      ? (['error', 'Out of stock'] as const)
      : stock < LOW_STOCK
        ? (['warning', `Only ${stock} left`] as const)
        : (['success', `${stock} in stock`] as const);
  return (
    <Text variant="small" tone={tone} testID="stock" aria-live="polite">
      {text}
    </Text>
  );
}

export function GoodsFacts({ product }: { product: Product }) {
  const { weight } = product;
  const aliases = weight ? WEIGHT_ALIASES[weight].join(', ') : '';
  return (
    <Card>
      <Fact name="Fibre" value={product.fiber} />
      <Fact name="Weight" value={weight && termLabel(weight) + (aliases && ` (${aliases})`)} />
      <Fact name="Gauge" value={product.gauge} />
      <Fact name="Care" value={product.care} />
      <Fact name="Good for" value={termLabel(product.crafts.join(', ')) || 'Any craft'} />
    </Card>
  );
}
