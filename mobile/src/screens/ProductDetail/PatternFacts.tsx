import type { PatternInfo, Product, YarnNeed } from '@yarn-shop/core/api/catalog';
import { termLabel } from '@yarn-shop/core/catalog/terms';
import { formatYards } from '@yarn-shop/core/catalog/yardage';
import { useState } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/Layout';
import { Picture } from '../../components/Picture';
import { Press } from '../../components/Press';
import { Fact } from '../../components/Rows';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';

function YarnRow({ need, yarns }: { need: YarnNeed; yarns: Product[] }) {
  const navigation = useAppNavigation();
  const { variantId, role, units, yards, grams } = need;
  const yarn = yarns.find(({ variants }) => variants.some(({ id }) => id === variantId));
  const variant = yarn?.variants.find(({ id }) => id === variantId);
  const amount = yards ? formatYards(yards) : grams && `${grams} g`;
  if (!yarn || !variant) return <Fact name={role} value={amount || null} />;
  return (
    <Press quiet onPress={() => navigation.push('ProductDetail', { productId: yarn.id, variantId })}>
      <Row gap="md">
        <Picture path={variant.imageUrl ?? yarn.imageUrls[0]} width={48} />
        <Column grow style={{ gap: 0 }}>
          <Text variant="label" tone="muted">
            {role}
          </Text>
          <Text variant="strong">
            {units} × {[yarn.title, variant.colorName].filter(Boolean).join(', ')}
          </Text>
          {!!amount && (
            <Text variant="small" tone="muted">
              Uses {amount}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" size={18} tone="muted" />
      </Row>
    </Press>
  );
}

export function PatternFacts({ pattern, yarns }: { pattern: PatternInfo; yarns: Product[] }) {
  const [size, setSize] = useState<string>();
  const row = pattern.sizeMaterials.find((materials) => materials.size === size) ?? pattern.sizeMaterials[0];
  return (
    <>
      {row && (
        <Card>
          <Text variant="heading" level={3}>
            What you need
          </Text>
          <ChipGroup role="radiogroup" label="Size">
            {pattern.sizes.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                selected={name === row.size}
                onPress={() => setSize(name)}
              />
            ))}
          </ChipGroup>
          {row.yarns.map((need, index) => (
            <YarnRow key={index} need={need} yarns={yarns} />
          ))}
          <Fact name="Tools" value={pattern.tools.join('\n')} />
          <Fact name="Notions" value={row.notions.join(', ')} />
        </Card>
      )}
      <Card>
        <Fact name="Level" value={termLabel(pattern.skillLevel)} />
        <Fact name="Terms" value={pattern.crochetTerms && `${pattern.crochetTerms} crochet terms`} />
        <Fact name="Gauge" value={pattern.gauge} />
        <Fact name="Delivery" value="To your library at once, to read in the app or as a PDF" />
      </Card>
    </>
  );
}
