import { openDatabaseAsync } from "expo-sqlite";

import { openSqliteConnection } from "@/adapters/sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

test("the database opens on a connection that is not shared", async () => {
  await openSqliteConnection("cuelight.db");

  expect(openDatabaseAsync).toHaveBeenCalledWith("cuelight.db", {
    useNewConnection: true,
  });
});

test("a file that another connection holds is reported as locked", async () => {
  jest
    .mocked(openDatabaseAsync)
    .mockRejectedValueOnce(new Error("NoModificationAllowedError"));

  await expect(openSqliteConnection("cuelight.db")).rejects.toMatchObject({
    kind: "locked",
  });
});

test("any other failure to open is rethrown", async () => {
  const error = new Error("unable to open database file");
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(error);

  await expect(openSqliteConnection("cuelight.db")).rejects.toBe(error);
});
