import { HOUR_MS, SECOND_MS } from "@/constants/durations";
import { createNotificationId } from "@/utils";

import { loadFreshModule } from "../support/load-fresh-module";
import {
  CHANNEL_IMPORTANCE,
  GRANTED_PERMISSION,
  installNotificationModules,
} from "../support/native-modules";
import { describeOnPlatform } from "../support/platform";

const FIRE_AT = Date.now() + HOUR_MS;
const TEXT = "Harbour Lights S1E2 airs at 20:00";

function loadAdapter() {
  const native = installNotificationModules();
  const adapter = loadFreshModule<typeof import("@/adapters/notifications")>(
    "@/adapters/notifications",
  );
  return {
    native,
    scheduler: adapter.createNotificationScheduler(),
    subscribeToTaps: adapter.subscribeToNotificationTaps,
    listener: jest.fn(),
  };
}

describe("scheduling", () => {
  test("an alert becomes a date trigger with its text and episode id", async () => {
    const { native, scheduler } = loadAdapter();

    await scheduler.schedule(102, FIRE_AT, TEXT, "airing");

    expect(native.listRequests()).toMatchObject([
      {
        content: { body: TEXT, data: { episodeId: 102, fireAt: FIRE_AT } },
        trigger: { type: "date", timestamp: FIRE_AT },
      },
    ]);
  });

  test("scheduling an episode again replaces its alert", async () => {
    const { native, scheduler } = loadAdapter();
    await scheduler.schedule(102, FIRE_AT, TEXT, "airing");

    await scheduler.schedule(102, FIRE_AT + HOUR_MS, TEXT, "airing");

    expect(native.listRequests()).toMatchObject([
      { trigger: { timestamp: FIRE_AT + HOUR_MS } },
    ]);
  });

  test("an alert that is already due gets a future trigger", async () => {
    const { native, scheduler } = loadAdapter();
    const now = Date.now();

    await scheduler.schedule(102, now, TEXT, "airing");

    expect(native.listRequests()[0].trigger.timestamp).toBeGreaterThanOrEqual(
      now + 5 * SECOND_MS,
    );
  });

  test("a trial alert's data holds no null", async () => {
    const { native, scheduler } = loadAdapter();

    await scheduler.schedule(null, FIRE_AT, TEXT, "trial");

    expect(native.listRequests()[0].content.data).toStrictEqual({
      fireAt: FIRE_AT,
    });
  });

  test("cancel removes only the alert with that id", async () => {
    const { native, scheduler } = loadAdapter();
    await scheduler.schedule(102, FIRE_AT, TEXT, "airing");
    await scheduler.schedule(102, FIRE_AT, "New date", "newDate");

    await scheduler.cancel(createNotificationId("newDate", 102));

    expect(native.listRequests()).toMatchObject([{ content: { body: TEXT } }]);
  });

  test("cancelAll removes every alert", async () => {
    const { native, scheduler } = loadAdapter();
    await scheduler.schedule(102, FIRE_AT, TEXT, "airing");

    await scheduler.cancelAll();

    expect(native.listRequests()).toEqual([]);
  });

  test("an alert that arrives in the foreground is shown", async () => {
    const { handler } = loadAdapter().native;

    await handler.emit("onHandleNotification", {
      id: "alert",
      notification: { request: { content: { body: TEXT } } },
    });

    expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
      "alert",
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    );
  });
});

describe("permission", () => {
  test.each([
    ["granted", GRANTED_PERMISSION],
    [
      "undetermined",
      { status: "undetermined", granted: false, canAskAgain: true },
    ],
    ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
    ["denied", { status: "denied", granted: false, canAskAgain: false }],
    ["denied", { status: "denied", granted: true, canAskAgain: true }],
  ])("is %s for %j", async (expected, response) => {
    const { native, scheduler } = loadAdapter();
    native.permissions.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.getPermission()).toBe(expected);
  });
});

describeOnPlatform("android", () => {
  test("a trigger names a high-importance channel", async () => {
    const { native, scheduler } = loadAdapter();

    await scheduler.schedule(102, FIRE_AT, TEXT, "airing");

    const [{ trigger }] = native.listRequests();
    expect(native.channels.get(trigger.channelId)).toMatchObject({
      importance: CHANNEL_IMPORTANCE.high,
    });
  });

  test("the channel exists before the permission prompt", async () => {
    const { native, scheduler } = loadAdapter();
    let channelCountAtPrompt = 0;
    native.permissions.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = native.channels.size;
      return GRANTED_PERMISSION;
    });

    await scheduler.requestPermission();

    expect(channelCountAtPrompt).toBe(1);
  });

  test("a channel that the user switched off counts as denied", async () => {
    const { native, scheduler } = loadAdapter();
    native.channels.set("episodes", { importance: CHANNEL_IMPORTANCE.none });

    expect(await scheduler.getPermission()).toBe("denied");
  });
});

describe("taps", () => {
  test.each([
    ["data", { data: { episodeId: 102 } }],
    ["Android's dataString", { dataString: '{"episodeId":102}' }],
  ])("a tap reports the episode route from %s", async (_source, content) => {
    const { native, subscribeToTaps, listener } = loadAdapter();
    subscribeToTaps(listener);

    await native.tapNotification(content);

    expect(listener.mock.calls).toEqual([["/episode/102"]]);
  });

  test("a tap before the first subscription is reported once", async () => {
    const { native, subscribeToTaps, listener } = loadAdapter();
    await native.tapNotification({ data: { episodeId: 102 } });

    const unsubscribe = subscribeToTaps(listener);
    unsubscribe();
    subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["/episode/102"]]);
  });

  test("a tap on a trial alert reports no route", async () => {
    const { native, subscribeToTaps, listener } = loadAdapter();
    subscribeToTaps(listener);

    await native.tapNotification({ data: { fireAt: FIRE_AT } });

    expect(listener).not.toHaveBeenCalled();
  });
});
