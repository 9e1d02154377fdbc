import {
  buildMulticolourGcode,
  buildToolpath,
  TWO_COLOUR_FILAMENTS,
} from "@layerworth/core/test/fixtures/fdm-gcode";
import { act, screen, waitFor } from "@testing-library/react-native";
import { press } from "@test/interactions";
import { renderApp } from "@test/render-app";

/** The summary reads at most 1 MiB from the ends, so only the scan reaches the middle. */
const TRAVEL_MOVES = "G1 X10 Y10 F9000\n".repeat(100_000);
const GCODE = buildMulticolourGcode({
  toolpath: [TRAVEL_MOVES, ...buildToolpath(TWO_COLOUR_FILAMENTS)],
});
const MIDDLE_OFFSET = GCODE.length / 2;

/** Imports a file of 50 g whose scan stops half way, until the returned functions end the read. */
async function importWithPausedScan() {
  const { services } = await renderApp({ billingScenario: "lifetime" });
  const { openFile } = services.fileService;
  let resolveRead!: () => void;
  let rejectRead!: (error: Error) => void;
  const pausedRead = new Promise<void>((resolve, reject) => {
    [resolveRead, rejectRead] = [resolve, reject];
  });
  let isPaused = false;
  jest.spyOn(services.fileService, "openFile").mockImplementation(async (file) => {
    const { source, close } = await openFile(file);
    async function read(offset: number, length: number) {
      if (offset <= MIDDLE_OFFSET && MIDDLE_OFFSET < offset + length) {
        isPaused = true;
        await pausedRead;
      }
      return source.read(offset, length);
    }
    return { source: { size: source.size, read }, close };
  });

  services.fileService.queuePick("keychains.gcode", GCODE);
  await press("Import a file");
  await waitFor(() => expect(isPaused).toBe(true));
  return {
    resumeScan: () => act(async () => resolveRead()),
    failScan: () => act(async () => rejectRead(new Error("the file is no longer readable"))),
  };
}

it("shows the stated values and the progress while the scan runs", async () => {
  await importWithPausedScan();

  expect(screen.getByLabelText(/^Total weight: 50\sg$/)).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Measuring the purge" })).toBeOnTheScreen();
});

it("replaces the progress with the purge when the scan ends", async () => {
  const { resumeScan } = await importWithPausedScan();

  await resumeScan();

  expect(await screen.findByLabelText(/^Purge: 15\sg/)).toBeOnTheScreen();
  expect(screen.queryByText("Measuring the purge")).toBeNull();
});

it("charges the slicer's full weights after Skip", async () => {
  const { resumeScan } = await importWithPausedScan();

  await press("Skip");
  await resumeScan();
  await screen.findByText(/The purge was not measured/);
  await press("Use these values");

  expect(screen.getByLabelText("Weight 1")).toHaveDisplayValue("30");
  expect(screen.getByLabelText("Weight 2")).toHaveDisplayValue("20");
  expect(screen.getByLabelText("Purge: $0.00")).toBeOnTheScreen();
});

it("keeps the stated values when the scan fails", async () => {
  const { failScan } = await importWithPausedScan();

  await failScan();

  expect(await screen.findByText(/Part of this file could not be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Total weight: 50\sg$/)).toBeOnTheScreen();
});
