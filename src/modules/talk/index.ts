export { useUnfinishedTalkRecovery } from './data/unfinished-talk';
export { HistoryScreen } from './ui/history/HistoryScreen';
export { LobbyScreen } from './ui/lobby/LobbyScreen';
export { TalkScreen } from './ui/TalkScreen';
