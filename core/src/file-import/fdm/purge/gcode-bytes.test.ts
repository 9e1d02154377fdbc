import { encodeAscii, parseNumberAt } from "./gcode-bytes";

const parseNumber = (text: string) => parseNumberAt(encodeAscii(`E${text}\n`), 1);

it.each([
  ["12", 12],
  ["12.", 12],
  ["-.8", -0.8],
  ["0.0123 F300", 0.0123],
  ["1.5.5", 1.5],
  ["0.30000000000000004", 0.3],
])("parses %s", (text, expected) => {
  expect(parseNumber(text)).toBeCloseTo(expected, 12);
});

it.each(["", "-", ".", "--1", "/1", ":1"])("finds no number in '%s'", (text) => {
  expect(parseNumber(text)).toBeNaN();
});

it("finds no number in more digits than a double can represent", () => {
  expect(parseNumber("9".repeat(400))).toBeNaN();
});
