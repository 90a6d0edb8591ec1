// One lazily loaded group: the shop beyond its home and its list.
export { BundleDetailScreen } from '../screens/BundleDetail';
export { BundlesScreen } from '../screens/Bundles';
export { ProductDetailScreen } from '../screens/ProductDetail';
