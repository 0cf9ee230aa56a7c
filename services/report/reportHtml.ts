import { DISCLAIMER, describeDate, describeRange } from "@/domain/wording";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

import { markup } from "./html";
import { readReportData, type ReportOptions } from "./reportData";
import { attackList, medicationUse, monthlyTable, phaseBreakdown, summary } from "./sections";
import { STYLES } from "./styles";

export const reportHtml = async (database: DiaryDatabase, options: ReportOptions) => {
  const data = await database.read((sql) => readReportData(sql, options));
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
  ${summary(data)}
  ${monthlyTable(data)}
  ${attackList(data)}
  ${medicationUse(data)}
  ${data.comparison && phaseBreakdown(data.comparison)}
  <h2>Disclaimer</h2>
  <p>${DISCLAIMER}</p>
</body>
</html>`.text;
};
