import type { QueryClient } from '@tanstack/react-query';

import {
  changesCaseTimes,
  isKitEntry,
  listOperations,
  type OutboxEntry,
} from '../../domain/outbox';
import { isFinalRefusal } from '../../network/apiError';
import type { QueryPersister } from '../../network/queryClient';
import { fetchChart, getChartQuery, openChart, postOperations } from '../api/charts';
import { connectKit, getKitsQuery, releaseKit } from '../api/kits';
import { SCHEDULE_KEY } from '../api/schedule';

const MAX_BATCH_SIZE = 50;

export type Batch = [OutboxEntry, ...OutboxEntry[]];

/** Returns the first entry with, for an operation, those that directly follow it on its chart, or a connect's release. */
export function takeBatch([first, ...others]: readonly OutboxEntry[]): Batch | null {
  if (!first) {
    return null;
  }
  if (first.request.kind === 'connectKit') {
    // Without its end, a case charted offline would collide with every session that came after it.
    const next = others.find(entry => entry.chartId === first.chartId && isKitEntry(entry));
    const isRelease =
      next?.request.kind === 'releaseKit' && next.request.kitId === first.request.kitId;
    return isRelease ? [first, next] : [first];
  }
  const batch: Batch = [first];
  for (const entry of others.slice(0, MAX_BATCH_SIZE - 1)) {
    const areOperations = first.request.kind === 'operation' && entry.request.kind === 'operation';
    if (!areOperations || entry.chartId !== first.chartId) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

/** Returns the entries, with `rejectionCode` on those that were refused. Rejects if it should be retried. */
export async function deliverBatch(batch: Batch): Promise<OutboxEntry[]> {
  try {
    return await sendBatch(batch);
  } catch (error) {
    if (isFinalRefusal(error)) {
      return batch.map(entry => ({ ...entry, rejectionCode: error.code }));
    }
    throw error;
  }
}

async function sendBatch(batch: Batch): Promise<OutboxEntry[]> {
  const [first, second] = batch;
  const { chartId, patientId, request } = first;
  const target = { chartId, patientId };
  switch (request.kind) {
    case 'openChart':
      await openChart(first);
      return batch;
    case 'connectKit': {
      const endedAt = second?.request.kind === 'releaseKit' ? second.request.endedAt : undefined;
      await connectKit(request.kitId, { ...target, startedAt: request.startedAt, endedAt });
      if (endedAt) {
        // The connect changes nothing if the chart already had the kit.
        await releaseKit(request.kitId, { ...target, endedAt });
      }
      return batch;
    }
    case 'releaseKit':
      await releaseKit(request.kitId, { ...target, endedAt: request.endedAt });
      return batch;
    case 'operation': {
      const operations = listOperations(batch);
      const { rejections } = await postOperations(first, operations);
      return batch.map((entry, index) => ({
        ...entry,
        rejectionCode: rejections.find(({ operationId }) => operationId === operations[index]?.id)
          ?.code,
      }));
    }
  }
}

function affectsSchedule({ request }: OutboxEntry): boolean {
  return request.kind === 'operation'
    ? changesCaseTimes(request.operation)
    : request.kind === 'openChart';
}

/** Stores what a delivered batch changed, so that it stays on screen after it leaves the outbox. */
export async function refreshCaches(
  batch: Batch,
  queryClient: QueryClient,
  persister: QueryPersister,
): Promise<void> {
  const [{ chartId, request }] = batch;
  const { queryKey } = getChartQuery(chartId);
  const chart = await fetchChart(chartId);
  // A read that started before the batch would replace this chart with an older one.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, chart);
  await persister.persistQueryByKey(queryKey, queryClient);

  if ('kitId' in request) {
    await queryClient.invalidateQueries({ queryKey: getKitsQuery().queryKey });
  }
  if (batch.some(affectsSchedule)) {
    await queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
  }
}
