import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ExportedFile, FileExchange } from "@/model";

const IOS_TYPE_IDENTIFIERS: Record<ExportedFile["mimeType"], string> = {
  "application/json": "public.json",
  "text/calendar": "com.apple.ical.ics",
};

export const fileExchange: FileExchange = {
  async pickFiles() {
    // No type filter: providers label CSV, JSON and zip files inconsistently.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType,
      UTI: IOS_TYPE_IDENTIFIERS[mimeType],
    });
  },
};
