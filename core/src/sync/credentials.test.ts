import { extractSignInCode, isValidEmail } from "./credentials";

it.each(["studio@example.com", " Studio+quotes@Example.co.uk ", "studio@bücher.example"])(
  "accepts the address %j",
  (email) => expect(isValidEmail(email)).toBe(true),
);

it.each(["", "studio", "studio@example", "a b@example.com", "studio@example..com"])(
  "refuses the address %j",
  (email) => expect(isValidEmail(email)).toBe(false),
);

it.each([
  ["042", "042"],
  ["042917", "042917"],
  ["0429178", "042917"],
  [" 042 917\n", "042917"],
  ["042-917", "042917"],
  ["Valid for 10 minutes: 042917.", "042917"],
  ["letters", ""],
])("extracts from %j the code %j", (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
