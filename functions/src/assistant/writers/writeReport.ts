import type { User } from '@overto/domain/accounts/user';
import { appLanguageOf } from '@overto/domain/text/language';
import type { Report } from '@overto/domain/writers/report';
import type { ReportRequest } from '@overto/domain/writers/writeReport';
import { calendar } from '../../platform/calendar';
import type { Server } from '../../platform/server';
import { gatherReport } from './gatherReport';
import { rewordReport } from './rewordReport';
import { withModel } from './withModel';

export async function handleWriteReport(
  server: Server,
  user: User,
  request: ReportRequest,
): Promise<Report> {
  const language = appLanguageOf(user.language);
  const reader = { language, calendar, timeZone: user.timeZone, now: server.now() };
  const report = await gatherReport(server.db, user, request, reader);
  if (report.sections.length === 0) return report;
  const reworded = await withModel(server, model =>
    rewordReport(model, report, request.kind, language),
  );
  return reworded ?? report;
}
