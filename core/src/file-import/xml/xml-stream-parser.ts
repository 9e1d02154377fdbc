/// <reference path="./saxen.d.ts" />
import { decode as decodeEntities, Parser } from "saxen";

import { ImportError } from "../import-error";

export type XmlAttributes = Readonly<Record<string, string | undefined>>;

/** Names keep their namespace prefix. Entities in values and text are decoded. */
export interface XmlHandler {
  onOpenTag(name: string, attributes: XmlAttributes): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
}

// These two bound the parser's buffer and its stack of open elements.
const MAX_CHARACTERS_BETWEEN_TAGS = 4 * 1024 ** 2;
const MAX_ELEMENT_DEPTH = 256;

function decodeAttributes(attributes: Record<string, string>): XmlAttributes {
  for (const name in attributes) attributes[name] = decodeEntities(attributes[name]!);
  return attributes;
}

/** Parses UTF-8 XML in chunks. Malformed XML throws `corrupt`. A DTD is never expanded. */
export class XmlStreamParser {
  private readonly parser = new Parser();
  private readonly decoder = new TextDecoder("utf-8");
  private pendingText = "";
  private mayContainEntities = false;
  private charactersSinceTag = 0;
  private depth = 0;

  constructor(handler: XmlHandler) {
    this.parser.on("openTag", (name, getAttributes) => {
      this.charactersSinceTag = 0;
      this.depth += 1;
      if (this.depth > MAX_ELEMENT_DEPTH) {
        throw new ImportError(
          "corrupt",
          `XML depth exceeds MAX_ELEMENT_DEPTH ${MAX_ELEMENT_DEPTH}`,
        );
      }
      const attributes = getAttributes();
      handler.onOpenTag(name, this.mayContainEntities ? decodeAttributes(attributes) : attributes);
    });
    this.parser.on("closeTag", (name) => {
      this.depth -= 1;
      handler.onCloseTag?.(name);
    });
    if (handler.onText) this.parser.on("text", (text) => handler.onText?.(decodeEntities(text)));
    this.parser.on("error", (error) => {
      throw new ImportError("corrupt", `malformed XML: ${error.message}`);
    });
  }

  write(bytes: Uint8Array): void {
    const text = this.decoder.decode(bytes, { stream: true });
    this.charactersSinceTag += text.length;
    if (this.charactersSinceTag > MAX_CHARACTERS_BETWEEN_TAGS) {
      throw new ImportError("corrupt", `no XML tag in ${this.charactersSinceTag} characters`);
    }

    // saxen ends a tag early when a chunk stops inside an attribute value that contains ">".
    // A value cannot contain "<", so that is a safe place to split.
    const splitIndex = text.lastIndexOf("<");
    if (splitIndex === -1) {
      this.pendingText += text;
      return;
    }
    this.parseText(this.pendingText + text.slice(0, splitIndex));
    this.pendingText = text.slice(splitIndex);
  }

  end(): void {
    this.parseText(this.pendingText);
    this.parser.end();
  }

  private parseText(text: string): void {
    this.mayContainEntities = text.includes("&");
    this.parser.write(text);
  }
}
