import { Card } from "../../components/Card";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { BackBar } from "../../components/TitleBar";
import { Words } from "../../components/Words";
import { DISCLAIMER } from "../../domain/wording";
import { version } from "../../package.json";

export const About = () => (
  <Page header={<BackBar title="About" />}>
    <Card title="Not medical advice">
      <Words>{DISCLAIMER}</Words>
    </Card>
    <Card title="Privacy">
      <Words>
        Your diary is kept on this device and, if you turn sync on, in your own iCloud. An iPhone’s
        own backup includes it too. There are no accounts, no analytics and no ads. The developer
        collects nothing.
      </Words>
    </Card>
    <Note>
      Migraine Cycle Tracker {version}. Icons by Lucide (ISC licence). Typeface: Figtree (SIL Open
      Font Licence).
    </Note>
  </Page>
);
