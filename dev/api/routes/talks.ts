import type { Schemas } from '@/lib/api/client';

import type { Handlers } from '../handlers';

/** Builds tokens from `text/pinyin/wordId` items separated by spaces. */
function parseTokens(description: string): Schemas['Token'][] {
  return description.split(' ').map((item) => {
    const [text = '', pinyin = '', wordId = null] = item.split('/');
    return { text, pinyin, wordId };
  });
}

const OPENING_TURN: Schemas['Turn'] = {
  id: 'opening-turn',
  kind: 'opening',
  createdAt: '2027-01-10T09:00:00Z',
  answer: null,
  reply: {
    tokens: parseTokens('你/nǐ/ni3 想/xiǎng/xiang3 吃/chī/chi1 什么/shénme/shen2me5 ？'),
    englishText: '',
    audioUrl: 'http://localhost/recordings/opening',
    translation: 'What would you like to eat?',
    suggestions: [
      {
        tokens: parseTokens('我/wǒ/wo3 要/yào/yao4 米饭/mǐfàn/mi3fan4 。'),
        translation: 'I would like rice.',
        audioUrl: 'http://localhost/phrase-audio/suggestion',
      },
    ],
    isReported: false,
  },
};

export const SAMPLE_ANSWER: Schemas['Answer'] = {
  turnId: 'answer-turn',
  tokens: parseTokens('我/wǒ/wo3 要/yào/yao4 二/èr/er4 碗/wǎn/wan3 米饭/mǐfàn/mi3fan4 。'),
  isMandarin: true,
  isAssessed: true,
  translation: 'I would like two bowls of rice.',
  recordingUrl: 'http://localhost/recordings/answer',
  audioUrl: 'http://localhost/phrase-audio/correction',
  correction: {
    tokens: parseTokens('我/wǒ/wo3 要/yào/yao4 两/liǎng/liang3 碗/wǎn/wan3 米饭/mǐfàn/mi3fan4 。'),
    explanation: 'Use 两 before a measure word.',
    changedRanges: [{ start: 2, end: 3 }],
    mistakeRanges: [{ start: 2, end: 3 }],
  },
  level: {
    value: 2.3,
    change: 0.3,
    words: [{ wordId: 'wan3', text: '碗', pinyin: 'wǎn', level: 3 }],
    grammarPatterns: [],
  },
};

export const SAMPLE_TURN: Schemas['Turn'] = {
  id: SAMPLE_ANSWER.turnId,
  kind: 'answer',
  createdAt: '2027-01-10T09:00:20Z',
  answer: SAMPLE_ANSWER,
  reply: {
    tokens: parseTokens('你/nǐ/ni3 喝/hē/he1 茶/chá/cha2 吗/ma/ma5 ？'),
    englishText: '',
    audioUrl: 'http://localhost/recordings/reply',
    translation: 'Will you have tea?',
    suggestions: [],
    isReported: false,
  },
};

export const ACTIVE_TALK: Schemas['TalkDetail'] = {
  id: '00000000-0000-4000-8000-000000000002',
  scenarioId: 'eating-out',
  targetWordIds: [],
  englishHelp: false,
  status: 'active',
  endReason: null,
  isTrial: true,
  startedAt: OPENING_TURN.createdAt,
  endedAt: null,
  maxSeconds: 600,
  secondsUsed: 0,
  secondsRemaining: 600,
  failedTurnCount: 0,
  levelStart: 2,
  levelEnd: 2,
  turns: [OPENING_TURN],
  recap: { phrases: [], wordIds: [], spokenTargetWordIds: [], levels: [2] },
};

export const ENDED_TALK: Schemas['TalkDetail'] = {
  ...ACTIVE_TALK,
  status: 'ended',
  endReason: 'learner',
  endedAt: '2027-01-10T09:01:30Z',
  secondsUsed: 90,
  secondsRemaining: 510,
  levelEnd: 2.3,
  turns: [OPENING_TURN, SAMPLE_TURN],
  recap: {
    phrases: [SAMPLE_ANSWER],
    wordIds: ['wo3', 'yao4', 'liang3', 'wan3', 'mi3fan4'],
    spokenTargetWordIds: [],
    levels: [2, 2.3],
  },
};

const { turns, recap, ...activeTalkSummary } = ACTIVE_TALK;
export const TALK_SUMMARY: Schemas['Talk'] = activeTalkSummary;

export const talkHandlers: Handlers = {
  'GET /talks': () => ({
    talks: [{ ...ENDED_TALK, phraseCount: 1 }],
    nextCursor: null,
    totalCount: 1,
  }),
  'POST /talks': () => ACTIVE_TALK,
  'GET /talks/{id}': () => ACTIVE_TALK,
  'DELETE /talks/{id}': () => undefined,
  'POST /talks/{id}/heartbeat': () => TALK_SUMMARY,
  'POST /talks/{id}/socket-ticket': () => ({ url: 'ws://localhost/socket' }),
  'POST /talks/{id}/turns': () => ({
    outcome: 'answered',
    turn: SAMPLE_TURN,
    talk: { ...TALK_SUMMARY, levelEnd: 2.3 },
  }),
  'POST /talks/{id}/turns/{turnId}/report': () => undefined,
  'POST /talks/{id}/end': () => ENDED_TALK,
};
