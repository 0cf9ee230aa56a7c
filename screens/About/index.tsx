import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import { Page } from "@/components/ui/Page";
import { BackBar } from "@/components/ui/TitleBar";
import { DISCLAIMER } from "@/domain/wording";
import { version } from "@/package.json";

export const About = () => (
  <Page header={<BackBar title="About" />}>
    <Card title="Not medical advice">
      <AppText>{DISCLAIMER}</AppText>
    </Card>
    <Card title="Privacy">
      <AppText>
        Your diary is kept on this device and, if you turn sync on, in your own iCloud. An iPhone’s
        own backup includes it too. There are no accounts, no analytics and no ads. The developer
        collects nothing.
      </AppText>
    </Card>
    <Note>
      Migraine Cycle Tracker {version}. Icons by Lucide (ISC licence). Typeface: Figtree (SIL Open
      Font Licence).
    </Note>
  </Page>
);
