import { createContactLink } from "./client-contact";

it.each([
  [" orders@example.com ", "mailto:orders@example.com"],
  ["a?subject=b@example.com", "mailto:a%3Fsubject%3Db@example.com"],
  ["(202) 555-0143", "tel:2025550143"],
  ["+44 (0)20 7946 0018", "tel:+442079460018"],
])("links %j to %s", (contact, expected) => {
  expect(createContactLink(contact)?.url).toBe(expected);
});

it.each(["", "@harbourcafe", "Ask at the counter", "12", "a@example.com, b@example.com"])(
  "gives %j no link",
  (contact) => {
    expect(createContactLink(contact)).toBeNull();
  },
);
