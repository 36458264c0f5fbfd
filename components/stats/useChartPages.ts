import { startTransition, useDeferredValue, useEffect, useState } from 'react';

import { useConventions } from '@/hooks/useClock';
import { useSchedule } from '@/hooks/useSchedule';
import { type PageSource, pageSource, type PreparedPage } from '@/lib/domain/stats/pages';
import { type ChartPlace, placesAround } from '@/lib/domain/stats/paging';
import type { WearView } from '@/lib/domain/wear/view';

/** Lets the page in view, and what lies under it, be drawn first. */
const PAUSE_MS = 120;
const NO_PLACES: ChartPlace[] = [];

function usePageSource(view: WearView): PageSource {
  return pageSource(view, useSchedule()?.stages ?? [], useConventions());
}

/** The page at that place and, a moment later, those that one press or swipe would show. */
export function useChartPages(view: WearView, place: ChartPlace): { page: PreparedPage; nearby: PreparedPage[] } {
  const source = usePageSource(view);
  const laterSource = useDeferredValue(source);
  const [places, setPlaces] = useState(NO_PLACES);
  const page = source(place);
  const { hasEarlier } = page;

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setPlaces(placesAround(place, hasEarlier))), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [place, hasEarlier]);
  // A screen that is returned to opens sooner with only one page to lay out.
  useEffect(() => () => setPlaces(NO_PLACES), []);

  return { page, nearby: places.map(laterSource) };
}
