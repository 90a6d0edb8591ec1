import type { Support } from '@yarn-shop/core/api/config';
import { setting } from './settings';

export const supportDetails = setting<Support | null>('support', null);
