/** The package's `yarn-shop/processor` export. */
export { processorContract, type ContractSetup } from './contract';
export type { Card, CardProcessor, Declined, Paid } from './processor';
