// The screens that need the gesture and animation libraries load as one chunk. As two, the web build would
// move those libraries into the script that loads before the first page.
export { PlansStack } from '@/features/plans/PlansStack';
export { ChartOrderScreen } from '@/features/summary/charts/order/ChartOrderScreen';
