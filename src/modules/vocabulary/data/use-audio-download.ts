import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';

import { useExamples } from '@/data/dictionary';
import { getExampleAudioKey, getWordAudioKey, loadContentAudio, stopAudio } from '@/lib/audio';
import { i18n } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

import { downloadAudio } from './download-audio';

const CACHE_QUERY_KEY = 'audio-cache';

interface ActiveDownload {
  controller: AbortController;
  storedCount: number;
}

/** The running downloads by list id. They continue after their screen closes. */
const useDownloads = create<Record<string, ActiveDownload | undefined>>(() => ({}));

function cancelDownload(listId: string): void {
  useDownloads.getState()[listId]?.controller.abort();
  useDownloads.setState({ [listId]: undefined });
}

/** Returns how much of a list's word and sentence audio is on the device, and its controls. */
export function useAudioDownload(listId: string, wordIds: readonly string[]) {
  const services = useServices();
  const queryClient = useQueryClient();
  const examples = useExamples();
  const activeDownload = useDownloads((downloads) => downloads[listId]);

  const keys = useMemo(
    () =>
      wordIds.flatMap((wordId) => [
        getWordAudioKey(wordId),
        ...(examples.get(wordId) ?? []).map((example) => getExampleAudioKey(example.id)),
      ]),
    [examples, wordIds],
  );

  async function findMissingKeys(): Promise<string[]> {
    const cachedKeys = new Set(await services.audioCache.listKeys());
    return keys.filter((key) => !cachedKeys.has(key));
  }

  const storedCountQuery = useQuery({
    queryKey: [CACHE_QUERY_KEY, 'stored-count', listId],
    queryFn: async () => keys.length - (await findMissingKeys()).length,
    staleTime: 0,
  });
  const refreshCacheQueries = () => queryClient.invalidateQueries({ queryKey: [CACHE_QUERY_KEY] });

  const downloadMutation = useMutation({
    async mutationFn() {
      const missingKeys = await findMissingKeys();
      const controller = new AbortController();
      let storedCount = keys.length - missingKeys.length;
      const publishProgress = (): void => {
        if (controller.signal.aborted) return;
        useDownloads.setState({ [listId]: { controller, storedCount } });
      };

      cancelDownload(listId);
      publishProgress();
      const outcome = await downloadAudio({
        keys: missingKeys,
        loadAudio: (key) => loadContentAudio(services, key),
        signal: controller.signal,
        onFileStored() {
          storedCount += 1;
          publishProgress();
        },
      });
      await refreshCacheQueries();
      if (outcome === 'cancelled') return;
      useDownloads.setState({ [listId]: undefined });
      if (outcome === 'completed') showToast(i18n.t('vocabulary.download.completed'));
      else showToast(i18n.t('vocabulary.download.failed'), 'error');
    },
  });

  return {
    fileCount: keys.length,
    storedCount: activeDownload?.storedCount ?? storedCountQuery.data ?? 0,
    isDownloading: activeDownload !== undefined,
    refresh: () => void storedCountQuery.refetch(),
    start: () => downloadMutation.mutate(),
    cancel() {
      cancelDownload(listId);
      void refreshCacheQueries();
    },
  };
}

export function useAudioCacheUsage() {
  const { audioCache } = useServices();
  return useQuery({
    queryKey: [CACHE_QUERY_KEY, 'usage'],
    queryFn: async () => ({
      fileCount: (await audioCache.listKeys()).length,
      sizeInBytes: await audioCache.getSizeInBytes(),
    }),
    staleTime: 0,
  });
}

/** Returns the mutation that cancels every download and deletes the cached audio. */
export function useClearAudioCache() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn() {
      Object.keys(useDownloads.getState()).forEach(cancelDownload);
      stopAudio(services);
      return services.audioCache.clear();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [CACHE_QUERY_KEY] }),
  });
}
