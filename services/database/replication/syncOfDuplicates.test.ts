import { expect, test } from "@jest/globals";

import { splitOpenAttacks } from "@/domain/attacks";
import { timestampAt } from "@/domain/days";
import { joinPeriods } from "@/domain/periods";
import { STARTER_TAGS } from "@/domain/tags";
import { addPeriod, updatePeriod } from "@/services/database/diary/periodWrites";
import { addTag, renameTag } from "@/services/database/diary/tagWrites";
import {
  goOffline,
  logAttack,
  phoneAndTablet,
  recordsOn,
  sync,
  tagsOn,
} from "@/testing/cloudKit/scenario";

/** Both devices do the same thing while apart. Once they meet, neither may write to settle it. */
const onBoth = async (action) => {
  const scene = await phoneAndTablet();
  const { phone, tablet } = scene;
  goOffline(phone, tablet);
  const ids = [await action(phone, 0), await action(tablet, 1)];
  const stamped = [...(await recordsOn(phone)), ...(await recordsOn(tablet))];
  await sync(phone, tablet, phone, tablet);
  expect(await recordsOn(phone)).toHaveLength(STARTER_TAGS.length + 2);
  expect(stamped).toEqual(expect.arrayContaining(await recordsOn(phone)));
  return { ...scene, ids };
};

test("a tag added on both devices reads as one, and is renamed as one", async () => {
  const { phone, tablet, ids } = await onBoth(({ database }, index) =>
    addTag(database, "trigger", ["Weather", "weather"][index]),
  );
  const custom = async (device) => (await tagsOn(device)).filter(({ id }) => ids.includes(id));
  const listed = await custom(phone);
  expect(listed).toHaveLength(1);
  await renameTag(phone.database, listed[0], "Storms");
  await sync(phone, tablet);
  expect(await custom(tablet)).toMatchObject([{ name: "Storms", ids: [...ids].sort() }]);
});

test("of two open attacks the later is ongoing, and the earlier asks for its end", async () => {
  const { clock, phone, ids } = await onBoth((device, index) =>
    logAttack(device, { startAt: `2026-06-01T0${8 + index}:00:00+00:00`, endAt: null }),
  );
  expect(splitOpenAttacks((await phone.diary()).attacks, timestampAt(clock.now))).toMatchObject({
    ongoing: { id: ids[1] },
    unended: [{ id: ids[0] }],
  });
});

test("a period logged on both devices reads as one, and moves as one", async () => {
  const { phone, tablet } = await onBoth(({ database }, index) =>
    addPeriod(database, { startDate: `2026-05-0${1 + index}`, endDate: null }),
  );
  const spans = joinPeriods((await phone.diary()).periods);
  expect(spans).toHaveLength(1);
  await updatePeriod(phone.database, spans[0].ids, { startDate: "2026-05-20", endDate: null });
  await sync(phone, tablet);
  const starts = (await tablet.diary()).periods.map(({ startDate }) => startDate);
  expect(starts).toEqual(["2026-05-20", "2026-05-20"]);
});
