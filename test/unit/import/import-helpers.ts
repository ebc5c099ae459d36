import { ImportError, type PickedFile } from "@/model";
import { readImportFiles } from "@/utils";

export async function readHistory(...files: PickedFile[]) {
  const content = await readImportFiles(files);
  if (content.kind !== "history") {
    throw new Error(`Expected a history, received a ${content.kind}`);
  }
  return content;
}

export async function readEpisodes(...files: PickedFile[]) {
  const { shows } = await readHistory(...files);
  return shows.flatMap((show) => show.watchedEpisodes);
}

/** Returns the message of the ImportError that `files` are rejected with. */
export async function readErrorMessage(...files: PickedFile[]) {
  try {
    await readImportFiles(files);
  } catch (error) {
    if (error instanceof ImportError) return error.message;
    throw error;
  }
  throw new Error("Expected readImportFiles to reject");
}
