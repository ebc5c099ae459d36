import { getDocumentAsync } from "expo-document-picker";

import type { FileExchange } from "@/model";

export const fileExchange: FileExchange = {
  async pickFiles() {
    const { output } = await getDocumentAsync({
      multiple: true,
      base64: false,
    });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
