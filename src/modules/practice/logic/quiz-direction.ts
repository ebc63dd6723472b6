import { QUIZ_DIRECTIONS, type QuizDirection } from '@/data/quiz/questions';

/** Rotates through the directions by `sequenceNumber`, without audio unless `allowsAudio`. */
export function selectDirection(sequenceNumber: number, allowsAudio: boolean): QuizDirection {
  const directions = QUIZ_DIRECTIONS.filter(
    (direction) => allowsAudio || direction !== 'audio-to-hanzi',
  );
  return directions[sequenceNumber % directions.length] ?? 'hanzi-to-meaning';
}
