import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import { ImportError } from "../../import-error";
import { parseXmlEntry } from "../../xml/parse-xml-entry";

export interface PackageParts {
  rootModel: ZipEntry;
  thumbnail: ZipEntry | null;
}

const DEFAULT_MODEL_PATH = "3D/3dmodel.model";
const DEFAULT_THUMBNAIL_PATH = "Metadata/thumbnail.png";

function decodePartPath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

/** A part path is a URI, and writers differ on whether the entry's name is percent-encoded too. */
function findPart(archive: ZipArchive, path: string): ZipEntry | null {
  const name = path.replace(/^\.\//, "");
  return archive.findEntry(name) ?? archive.findEntry(decodePartPath(name));
}

export function getModelPart(archive: ZipArchive, path: string): ZipEntry {
  const entry = findPart(archive, path);
  if (!entry) throw new ImportError("corrupt", `the 3MF model part ${path} is missing`);
  return entry;
}

/** Resolves with null when the archive has no 3D model, as other OPC packages (.xlsx) do not. */
export async function findPackageParts(archive: ZipArchive): Promise<PackageParts | null> {
  const paths: { model?: string; thumbnail?: string } = {};
  const relationshipsEntry = archive.findEntry("_rels/.rels");
  if (relationshipsEntry) {
    await parseXmlEntry(archive, relationshipsEntry, {
      onOpenTag(_name, { Type: type, Target: target }) {
        if (type?.endsWith("/3dmodel")) paths.model ??= target;
        if (type?.endsWith("/thumbnail")) paths.thumbnail ??= target;
      },
    });
  }

  const rootModel = paths.model
    ? getModelPart(archive, paths.model)
    : archive.findEntry(DEFAULT_MODEL_PATH);
  const thumbnail = findPart(archive, paths.thumbnail ?? DEFAULT_THUMBNAIL_PATH);
  return rootModel && { rootModel, thumbnail };
}
