import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  MAX_TOTAL_BYTE_COUNT,
} from "@/constants/import-limits";
import { ImportError, type PickedFile } from "@/model";
import { sumItems } from "@/utils/common/collection.util";
import { formatNumber } from "@/utils/common/text.util";

export type FileSize = Pick<PickedFile, "name" | "byteCount">;

/** `groupName` is the user-facing, plural subject for `files` as a whole. */
export function assertFileSizes(files: FileSize[], groupName: string): void {
  const oversizedFile = files.find(
    (file) => file.byteCount > MAX_FILE_BYTE_COUNT,
  );
  if (oversizedFile) {
    throw new ImportError(
      `“${oversizedFile.name}” is too large. Cuelight reads files of up to ${MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE} MB.`,
    );
  }
  const totalByteCount = sumItems(files, (file) => file.byteCount);
  if (totalByteCount > MAX_TOTAL_BYTE_COUNT) {
    throw new ImportError(
      `${groupName} are too large. Cuelight reads up to ${MAX_TOTAL_BYTE_COUNT / BYTES_PER_MEGABYTE} MB at a time.`,
    );
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError(
      `This import has too many rows. Cuelight reads up to ${formatNumber(MAX_ROW_COUNT)} at a time.`,
    );
  }
}
