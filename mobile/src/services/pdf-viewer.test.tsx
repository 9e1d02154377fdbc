import { render } from "@testing-library/react-native";
import Pdf from "react-native-pdf";

import { PdfViewer } from "./pdf-viewer";

jest.mock("react-native-pdf", () => jest.fn(() => null));

function renderViewer(onError = jest.fn()) {
  render(<PdfViewer uri="file:///cache/quote.pdf" onError={onError} />);
  return jest.mocked(Pdf).mock.lastCall![0];
}

it("shows the file at the width of the screen", () => {
  expect(renderViewer()).toMatchObject({
    source: { uri: "file:///cache/quote.pdf" },
    fitPolicy: 0,
  });
});

it("reports a file that cannot be shown", () => {
  const onError = jest.fn();

  renderViewer(onError).onError!(new Error("Load pdf failed"));

  expect(onError).toHaveBeenCalledTimes(1);
});
