import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useDictionary } from '@/data/dictionary';
import { getWordAudioKey, loadContentAudio } from '@/lib/audio';
import { useServices } from '@/lib/services';
import { downloadAudio } from '@/modules/vocabulary';

import { useInsertTest } from './queries';
import { generateQuestions } from '../logic/generator';
import type { TestLevel } from '../logic/levels';
import { isListening } from '../logic/scoring';
import { createTest } from '../logic/unfinished-test';

/** Generates a test and starts its clock once all its audio is cached. Unmounting cancels it. */
export function useTestStart(level: TestLevel) {
  const services = useServices();
  const dictionary = useDictionary();
  const insertTest = useInsertTest();
  const [cachedCount, setCachedCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, data } = useMutation({
    async mutationFn(includesListening: boolean) {
      controllerRef.current = new AbortController();
      setCachedCount(0);
      const random = Math.random;
      const questions = generateQuestions({ dictionary, level, includesListening, random });
      const outcome = await downloadAudio({
        keys: questions.filter(isListening).map(({ wordId }) => getWordAudioKey(wordId)),
        loadAudio: (key) => loadContentAudio(services, key),
        signal: controllerRef.current.signal,
        onFileStored: () => setCachedCount((count) => count + 1),
      });
      if (outcome === 'completed') {
        await insertTest(createTest({ id: randomUUID(), level, questions }, Date.now()));
      }
      return outcome;
    },
  });

  return { startTest: mutate, isPending, cachedCount, hasDownloadFailed: data === 'failed' };
}
