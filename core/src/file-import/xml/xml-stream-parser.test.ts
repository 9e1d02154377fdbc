import { strToU8 } from "fflate";

import { XmlStreamParser } from "./xml-stream-parser";

const CORRUPT = expect.objectContaining({ code: "corrupt" });

function parseEvents(xml: string, chunkSize = 32 * 1024) {
  const events: unknown[] = [];
  const parser = new XmlStreamParser({
    onOpenTag: (name, attributes) => events.push([name, attributes]),
    onCloseTag: (name) => events.push(`/${name}`),
    onText: (text) => events.push(text),
  });
  const bytes = strToU8(xml);
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    parser.write(bytes.subarray(offset, offset + chunkSize));
  }
  parser.end();
  return events;
}

it.each([1, 2, 3, 7, 1000])("reports the same events for chunks of %i bytes", (chunkSize) => {
  const xml = `\ufeff<?xml version="1.0"?><!-- <b> --><a p:n="x > Größe &amp; €"><c k='1'/>1 &lt; 2</a>`;

  expect(parseEvents(xml, chunkSize)).toEqual([
    ["a", { "p:n": "x > Größe & €" }],
    ["c", { k: "1" }],
    "/c",
    "1 < 2",
    "/a",
  ]);
});

it("accepts the unescaped ampersand that slicers leave in names", () => {
  expect(parseEvents('<a name="Nuts & bolts"/>')[0]).toEqual(["a", { name: "Nuts & bolts" }]);
});

it("does not expand an entity that a DTD declares", () => {
  expect(parseEvents('<!DOCTYPE a [<!ENTITY e "expanded">]><a>&e;</a>')).toContain("&e;");
});

it.each(["", "text", "<a><b></a>", "<a><b/>", '<a k="1'])("rejects %j", (xml) => {
  expect(() => parseEvents(xml)).toThrow(CORRUPT);
});

it("rejects elements that nest without end", () => {
  expect(() => parseEvents("<a>".repeat(1000))).toThrow("MAX_ELEMENT_DEPTH");
});

it("rejects text that continues without end", () => {
  expect(() => parseEvents(`<a>${" ".repeat(5 * 1024 ** 2)}</a>`)).toThrow("no XML tag in");
});
