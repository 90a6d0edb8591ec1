import type { ProductDetail } from '@yarn-shop/core/api/shop';
import { SectionHeading } from '../../components/SectionHeading';
import { BundleCard } from '../../components/shop/BundleCard';
import { ProductCard } from '../../components/shop/ProductCard';
import { Rail, RAIL_CARD_WIDTH } from '../../components/shop/Rail';

export function Related({ detail: { bundles, usedIn } }: { detail: ProductDetail }) {
  return (
    <>
      {bundles.length > 0 && (
        <>
          <SectionHeading title="As a bundle" subtitle="With the yarn for your size and the notions" />
          <Rail>
            {bundles.map((bundle) => (
              <BundleCard key={bundle.id} bundle={bundle} width={RAIL_CARD_WIDTH} />
            ))}
          </Rail>
        </>
      )}
      {usedIn.length > 0 && (
        <>
          <SectionHeading title="Make it with this" subtitle="Patterns that call for it" />
          <Rail>
            {usedIn.map((pattern) => (
              <ProductCard key={pattern.id} product={pattern} width={RAIL_CARD_WIDTH} />
            ))}
          </Rail>
        </>
      )}
    </>
  );
}
