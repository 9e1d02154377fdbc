import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { shareService } from "./share-service";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: "Quote-0042-Café.pdf", mimeType: "application/pdf" };

function writeRenderedPdf(text: string) {
  const file = new File(Paths.cache, "rendered.pdf");
  file.write(text);
  return file;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it("shares an existing file under the given name and type", async () => {
  await shareService.shareFile({ ...PDF, content: { uri: writeRenderedPdf("quote").uri } });

  expect(decodeURIComponent(getSharedFile().uri)).toMatch(/\/Quote-0042-Café\.pdf$/);
  expect(getSharedFile().textSync()).toBe("quote");
  expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType: "application/pdf" });
});

it("leaves the original for the viewer that shows it", async () => {
  const original = writeRenderedPdf("quote");

  await shareService.shareFile({ ...PDF, content: { uri: original.uri } });

  expect(original.exists).toBe(true);
});

it("shares the new content when a name is used again", async () => {
  await shareService.shareFile({ ...PDF, content: { uri: writeRenderedPdf("old price").uri } });
  await shareService.shareFile({ ...PDF, content: { uri: writeRenderedPdf("new").uri } });

  expect(getSharedFile().textSync()).toBe("new");
});

it("shares bytes", async () => {
  const content = new TextEncoder().encode("a,b");

  await shareService.shareFile({ fileName: "Orders.csv", mimeType: "text/csv", content });

  expect(getSharedFile().textSync()).toBe("a,b");
});
