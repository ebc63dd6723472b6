export { useTransactionDelivery } from './data/use-transaction-delivery';
export { PaywallScreen } from './ui/PaywallScreen';
export { SubscriptionRow } from './ui/SubscriptionRow';
