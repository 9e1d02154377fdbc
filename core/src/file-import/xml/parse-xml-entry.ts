import type { ZipArchive } from "../archive/zip-archive";
import type { ZipEntry } from "../archive/zip-directory";
import { type XmlHandler, XmlStreamParser } from "./xml-stream-parser";

/** Streams an archive entry through `handler`, without holding the entry in memory. */
export async function parseXmlEntry(
  archive: ZipArchive,
  entry: ZipEntry,
  handler: XmlHandler,
): Promise<void> {
  const parser = new XmlStreamParser(handler);
  await archive.streamEntry(entry, (chunk) => parser.write(chunk));
  parser.end();
}
