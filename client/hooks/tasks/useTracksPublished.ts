import type { WorkloadScope } from '@muster/contract';
import { useState } from 'react';
import { useTaskView } from '@/services/tasks/viewStore';
import { usePublishingOptions } from './usePublishingOptions';

/** Whether the tracking page is about published work. It starts so for a publisher or a region's lead, until they choose a list. */
export function useTracksPublished() {
  const { filter, groupId } = useTaskView();
  const { hasPublications = false, regions = [] } = usePublishingOptions().data ?? {};
  const [chosen, setChosen] = useState<{ isShown: boolean; list: string }>();
  const list = [filter, groupId].join();
  const isUsual = regions.length > 0 && filter === 'assigned';
  const isShown = hasPublications && (chosen?.list === list ? chosen.isShown : isUsual);
  const grouping: WorkloadScope['by'] =
    !isShown || regions.length === 0 ? 'person' : regions.length > 1 ? 'region' : 'site';
  return { isOffered: hasPublications, isShown, grouping, show: (next: boolean) => setChosen({ isShown: next, list }) };
}

export type TracksPublished = ReturnType<typeof useTracksPublished>;
