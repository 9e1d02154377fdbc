import { getDocumentAsync } from "expo-document-picker";
import { Linking, Platform } from "react-native";

import { createFileService } from "./file-service";

const mockFiles = new Map<string, Uint8Array>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "copy" }));
jest.mock("expo-file-system", () => ({
  FileMode: { ReadOnly: "r" },
  Paths: {
    cache: { uri: "file:///app/cache/" },
    document: { uri: "file:///app/Documents/" },
    join: (directory, name) => `${directory}${name}`,
  },
  File: class {
    constructor(location, name = "") {
      this.uri = `${location.uri ?? location}${name}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    async copy(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    open() {
      if (this.uri.startsWith("content:")) throw new Error("content URI is not seekable");
      const bytes = mockFiles.get(this.uri);
      return {
        offset: 0,
        readBytes(length) {
          return bytes.slice(this.offset, this.offset + length);
        },
        close: () => undefined,
      };
    }
  },
}));

function openFile(uri: string) {
  mockFiles.clear();
  mockFiles.set(uri, Uint8Array.of(1, 2, 3, 4));
  return createFileService().openFile({ uri, name: "part.gcode" });
}

async function receiveInitialUrl(url: string, service = createFileService()) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const listener = jest.fn();
  service.subscribeToIncomingFiles(listener);
  await Promise.resolve();
  return listener.mock.calls.flat();
}

it("returns null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileService().pickFile()).toBeNull();
});

it.each([
  ["android", false],
  ["ios", true],
])("on %s, sets the picker's copyToCacheDirectory to %s", async (os, copyToCacheDirectory) => {
  const platform = jest.replaceProperty(Platform, "OS", os);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await createFileService().pickFile();
  platform.restore();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: ["*/*"], copyToCacheDirectory });
});

it("reads a range that passes the end of the file", async () => {
  const { source } = await openFile("file:///app/cache/picked");

  expect([...(await source.read(2, 100))]).toEqual([3, 4]);
});

it.each(["file:///app/cache/picked", "file:///private/app/Documents/Inbox/part.gcode"])(
  "deletes the app's copy %s on close",
  async (uri) => {
    (await openFile(uri)).close();

    expect(mockFiles.size).toBe(0);
  },
);

it.each(["content://chat/files/7", "file:///storage/Download/part.gcode"])(
  "leaves the owner's original %s, and no copy",
  async (uri) => {
    (await openFile(uri)).close();

    expect([...mockFiles.keys()]).toEqual([uri]);
  },
);

it.each([
  ["content://documents/primary%3ADownload%2FGr%C3%BCn%20v2.3mf", "Grün v2.3mf"],
  ["file:///app/Documents/Inbox/100%.gcode", "100%.gcode"],
  ["content://chat/files/caf%E9.gcode", "caf%E9.gcode"],
])("names the incoming file %s", async (uri, name) => {
  expect(await receiveInitialUrl(uri)).toEqual([{ uri, name }]);
});

it("ignores a link that is not a file", async () => {
  expect(await receiveInitialUrl("layerworth://orders")).toEqual([]);
});

it("reports the launch file only once", async () => {
  const service = createFileService();
  await receiveInitialUrl("content://chat/part.gcode", service);

  expect(await receiveInitialUrl("content://chat/part.gcode", service)).toEqual([]);
});

it("reports the launch file of a new activity in the same process", async () => {
  const service = createFileService();
  await receiveInitialUrl("content://chat/part.gcode", service);

  expect(await receiveInitialUrl("content://chat/lid.gcode", service)).toHaveLength(1);
});
