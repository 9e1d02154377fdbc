import type { ByteSource } from "../../byte-source";
import { MAX_THUMBNAIL_BYTES } from "../../image-type";
import { assertWithinLimit } from "../../import-error";
import type { SlicedResult } from "../../import-result";
import { ImportCancelledError, type WorkScheduler } from "../../work-scheduler";
import { createFdmResult } from "../create-result";
import { readDialects } from "../dialects/read-dialects";
import { planScan } from "../purge/scan-plan";
import { CommentIndex } from "../summary/comment-index";
import { createPlate } from "../summary/create-plate";
import { formatSlicerName } from "../summary/slicer-name";
import { decodeWindows, HEAD_BYTES } from "../summary/summary-text";
import { selectThumbnail, type ThumbnailCandidate } from "../thumbnail/select-thumbnail";
import { type BgcodeBlock, BLOCK_TYPE, listBgcodeBlocks, readBlockData } from "./bgcode-blocks";

const INI_ENCODING = 0;
const QOI_FORMAT = 2;

async function readMetadata(
  source: ByteSource,
  blocks: BgcodeBlock[],
  scheduler: WorkScheduler,
): Promise<CommentIndex> {
  const iniBlocks = blocks.filter(
    ({ type, format }) => type < BLOCK_TYPE.thumbnail && format === INI_ENCODING,
  );
  assertWithinLimit(
    "entryBytes",
    iniBlocks.reduce((byteCount, { size }) => byteCount + size, 0),
  );
  const metadata = new CommentIndex();
  for (const block of iniBlocks) {
    const bytes = (await readBlockData(source, block, scheduler)).subarray(0, HEAD_BYTES);
    const text = await decodeWindows([{ offset: 0, bytes }], scheduler);
    await metadata.addText(text, "ini", scheduler);
  }
  return metadata;
}

function listThumbnails(
  source: ByteSource,
  blocks: BgcodeBlock[],
  scheduler: WorkScheduler,
): ThumbnailCandidate[] {
  return blocks
    .filter(({ type, size }) => type === BLOCK_TYPE.thumbnail && size <= MAX_THUMBNAIL_BYTES)
    .map((block) => ({
      width: block.width,
      isQoi: block.format === QOI_FORMAT,
      readBytes: () =>
        readBlockData(source, block, scheduler).catch((error: unknown) => {
          if (error instanceof ImportCancelledError) throw error;
          return null;
        }),
    }));
}

/** Prusa binary G-code. Its metadata precedes the toolpath, which is never read. */
export async function readBgcode(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<SlicedResult | null> {
  const blocks = await listBgcodeBlocks(source);
  if (blocks === null) return null;
  const comments = await readMetadata(source, blocks, scheduler);
  const summary = readDialects(comments);
  const plate = planScan(createPlate(summary), { summary, comments, location: null });
  const thumbnail = await selectThumbnail(listThumbnails(source, blocks, scheduler), scheduler);
  return createFdmResult({
    slicer: formatSlicerName(comments.get("Producer")),
    printerModel: summary.printerModel,
    plates: [{ ...plate, thumbnail }],
  });
}
