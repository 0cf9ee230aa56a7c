import { reportHtml as reportHtmlOf } from "@/services/report/reportHtml";

import { onDiary } from "./onDiary";

export const reportHtml = onDiary(reportHtmlOf);
