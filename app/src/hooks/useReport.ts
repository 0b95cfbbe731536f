import type { Report } from '@overto/domain/writers/report';
import { writeReport, type ReportRequest } from '@overto/domain/writers/writeReport';
import type { UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { InSight } from './inSight';
import { useAnswer } from './useCall';
import { useHasPro, useView } from './useView';

/** Writes a report as its screen opens, and again on coming back if a task changed meanwhile. */
export function useReport(request: ReportRequest): UseQueryResult<Report> {
  const hasPro = useHasPro();
  const report = useAnswer(writeReport, hasPro ? request : null);
  const isInSight = use(InSight);
  const activity = useView(({ tasks }) => sumBy([...tasks.values()], task => task.lastEvent.rev));
  const activityOnLeaving = useRef(activity);

  const catchUp = useEffectEvent(() => {
    if (isInSight && hasPro && activity !== activityOnLeaving.current) void report.refetch();
    activityOnLeaving.current = activity;
  });
  useEffect(() => catchUp(), [isInSight]);
  return report;
}
