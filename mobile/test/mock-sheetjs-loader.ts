// Metro resolves a dynamic import inside the bundle. Jest's CommonJS runtime cannot run one.
jest.mock("@layerworth/core/spreadsheet-export/load-sheetjs", () => ({
  loadSheetJs: async () => jest.requireActual("xlsx"),
}));
