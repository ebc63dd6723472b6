import { useMemo } from 'react';

import { useApi } from '@/data/account';
import { createClipForm, getResponseData, type Schemas } from '@/lib/api';

import type { Talk, TalkDetail } from '../logic/types';

/** Shorter than the heartbeat interval, so that heartbeats never overlap. */
const HEARTBEAT_TIMEOUT_MS = 4500;
/** Covers the server's model calls, each with its one retry. */
export const MODEL_CALL_TIMEOUT_MS = 150_000;

export interface TurnUpload {
  turnId: string;
  englishHelp: boolean;
  clip: Blob;
}

/** The requests about one talk. */
export interface TalkApi {
  fetchTalk: () => Promise<TalkDetail>;
  sendHeartbeat: () => Promise<Talk>;
  uploadTurn: (upload: TurnUpload) => Promise<Schemas['TurnResult']>;
  createSocketUrl: () => Promise<string>;
  reportReply: (turnId: string, reason: Schemas['ReportReason']) => Promise<void>;
  endTalk: () => Promise<TalkDetail>;
  deleteTalk: () => Promise<void>;
}

export function useTalkApi(id: string): TalkApi {
  const api = useApi();
  const heartbeatApi = useApi(HEARTBEAT_TIMEOUT_MS);
  const modelApi = useApi(MODEL_CALL_TIMEOUT_MS);

  return useMemo(() => {
    const params = { path: { id } };
    return {
      fetchTalk: () => getResponseData(api.GET('/talks/{id}', { params })),
      sendHeartbeat: () => getResponseData(heartbeatApi.POST('/talks/{id}/heartbeat', { params })),
      uploadTurn: ({ clip, ...fields }) =>
        getResponseData(
          modelApi.POST('/talks/{id}/turns', {
            params,
            body: { ...fields, clip: '' },
            bodySerializer: () => createClipForm(fields, clip),
          }),
        ),
      createSocketUrl: async () =>
        (await getResponseData(api.POST('/talks/{id}/socket-ticket', { params }))).url,
      reportReply: (turnId, reason) =>
        getResponseData(
          api.POST('/talks/{id}/turns/{turnId}/report', {
            params: { path: { id, turnId } },
            body: { reason },
          }),
        ),
      endTalk: () => getResponseData(modelApi.POST('/talks/{id}/end', { params })),
      deleteTalk: () => getResponseData(api.DELETE('/talks/{id}', { params })),
    };
  }, [api, heartbeatApi, id, modelApi]);
}
