export { useSyncEffects } from './data/use-sync-effects';
export { useSyncSummary } from './data/use-sync-summary';
export { SyncRow } from './ui/SyncRow';
