import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fileExchange } from "@/adapters/files";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a picked file has its name, size and bytes", async () => {
  const file = new File(Paths.cache, "copy.csv");
  file.create();
  file.write("abc");
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "history.csv", uri: file.uri, lastModified: 0 }],
  });

  const [pickedFile] = await fileExchange.pickFiles();

  expect(pickedFile).toMatchObject({ name: "history.csv", byteCount: 3 });
  expect([...(await pickedFile.readBytes())]).toEqual([97, 98, 99]);
});

test("a cancelled picker gives no files", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFiles()).toEqual([]);
});

test("an export is shared with its MIME type and iOS type identifier", async () => {
  await fileExchange.shareFile({
    name: "episodes.ics",
    mimeType: "text/calendar",
    text: "BEGIN:VCALENDAR",
  });

  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, "episodes.ics").uri,
    {
      mimeType: "text/calendar",
      UTI: "com.apple.ical.ics",
    },
  );
});

test("a second export with the same name replaces the first", async () => {
  const backup = { name: "backup.json", mimeType: "application/json" } as const;
  await fileExchange.shareFile({ ...backup, text: "[1, 2, 3]" });

  await fileExchange.shareFile({ ...backup, text: "[]" });

  expect(await new File(Paths.cache, backup.name).text()).toBe("[]");
});
