import { DISCLAIMER, describeDate, describeRange } from "@/domain/wording";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

import { attackList } from "./attackList";
import { cyclePicture, phaseBreakdown } from "./cycles";
import { medicationUse, monthlyTable, reportMonths, summary } from "./figures";
import { markup, note } from "./html";
import { readReportData, type ReportOptions } from "./reportData";
import { STYLES } from "./styles";

export const reportHtml = async (database: DiaryDatabase, options: ReportOptions) => {
  const data = await database.read((sql) => readReportData(sql, options));
  const months = reportMonths(data);
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Migraine report</title>
  <style>${STYLES}</style>
</head>
<body>
  <h1>Migraine report</h1>
  <p>${describeRange(data.range)}. Made on ${describeDate(data.now)} from the patient’s own diary.</p>
  ${note(DISCLAIMER)}
  ${summary(data)}
  ${monthlyTable(months)}
  ${medicationUse(data, months)}
  ${data.cycles && [phaseBreakdown(data.cycles), cyclePicture(data, data.cycles)]}
  ${attackList(data)}
</body>
</html>`.text;
};
