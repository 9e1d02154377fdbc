const FRAME_ID = "print-frame";

/** Opens the browser's print dialog for `pageHtml`. The frame inherits the page's CSP. */
export function printPage(pageHtml: string): void {
  // The previous frame stays until now, because print() does not block in every browser.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.className = "invisible fixed size-0";
  frame.srcdoc = pageHtml;
  frame.addEventListener("load", () => frame.contentWindow?.print());
  document.body.append(frame);
}
