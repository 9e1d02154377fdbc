// saxen ships no types. This declares the part of its documented API that we use.
declare module "saxen" {
  export class Parser {
    on(
      event: "openTag",
      handler: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: "closeTag" | "text", handler: (value: string) => void): this;
    on(event: "error", handler: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }

  export function decode(text: string): string;
}
