import { html, renderParagraphs } from "./html";

it("escapes text", () => {
  expect(html`${`<a href="x">&'`}`.markup).toBe("&lt;a href=&quot;x&quot;&gt;&amp;&#39;");
});

it("does not escape a nested template again", () => {
  expect(html`${[html`<b>${"&"}</b>`, "<"]}`.markup).toBe("<b>&amp;</b>&lt;");
});

it("renders nothing for false and null", () => {
  expect(html`a${false}${null}b`.markup).toBe("ab");
});

it("starts a paragraph at each kind of line ending", () => {
  expect(renderParagraphs("a\r\nb\rc\nd\n")).toHaveLength(4);
});
