import { readRange, readRecord } from "../archive/read-record";
import type { ByteSource } from "../byte-source";
import { assertWithinLimit, ImportError } from "../import-error";
import type { MeshResult } from "../import-result";
import type { WorkScheduler } from "../work-scheduler";
import { createMeshResult } from "./mesh-measurement";
import { COORDINATES_PER_TRIANGLE, TriangleAccumulator } from "./triangle-accumulator";

const COUNT_OFFSET = 80;
const HEADER_BYTES = 84;
/** A normal, three vertices and two attribute bytes. */
const RECORD_BYTES = 50;
const NORMAL_BYTES = 12;
const FLOATS_PER_RECORD_PAIR = (2 * RECORD_BYTES) / Float32Array.BYTES_PER_ELEMENT;
const RECORDS_PER_CHUNK = 2048;

/** Four bytes of text give a larger count, because a tab, the lowest character, is 0x09. */
const MAX_PLAUSIBLE_COUNT = 0x08ffffff;
const PLAUSIBLE_MAGNITUDE = { min: 1e-30, max: 1e7 };
const SAMPLE_RECORD_COUNT = 32;

async function readStatedCount(source: ByteSource): Promise<number | null> {
  if (source.size < HEADER_BYTES) return null;
  return (await readRecord(source, COUNT_OFFSET, 4)).getUint32(0, true);
}

async function measureRecords(
  source: ByteSource,
  recordCount: number,
  scheduler: WorkScheduler,
): Promise<MeshResult> {
  assertWithinLimit("triangleCount", recordCount);
  const accumulator = new TriangleAccumulator();
  const alignedBytes = new Uint8Array(RECORDS_PER_CHUNK * RECORD_BYTES);
  const alignedFloats = new Float32Array(alignedBytes.buffer);

  for (let firstIndex = 0; firstIndex < recordCount; firstIndex += RECORDS_PER_CHUNK) {
    const count = Math.min(RECORDS_PER_CHUNK, recordCount - firstIndex);
    const offset = HEADER_BYTES + firstIndex * RECORD_BYTES;
    const chunk = await readRange(source, offset, count * RECORD_BYTES);
    // Float32Array is much faster than DataView, but only every second record is 4-byte aligned.
    // So copy the chunk once for its even records and once for its odd ones.
    alignedBytes.set(chunk.subarray(NORMAL_BYTES));
    accumulator.addTriangles(alignedFloats, Math.ceil(count / 2), FLOATS_PER_RECORD_PAIR);
    alignedBytes.set(chunk.subarray(RECORD_BYTES + NORMAL_BYTES));
    accumulator.addTriangles(alignedFloats, Math.floor(count / 2), FLOATS_PER_RECORD_PAIR);
    await scheduler.yieldIfDue(firstIndex / recordCount);
  }
  return createMeshResult(accumulator.getMeasurement());
}

async function hasPlausibleCoordinates(source: ByteSource, recordCount: number): Promise<boolean> {
  const sampleCount = Math.min(recordCount, SAMPLE_RECORD_COUNT);
  const sample = await readRecord(source, HEADER_BYTES, sampleCount * RECORD_BYTES);
  const magnitudes: number[] = [];
  for (let record = 0; record < sampleCount; record += 1) {
    for (let index = 0; index < COORDINATES_PER_TRIANGLE; index += 1) {
      const coordinate = sample.getFloat32(record * RECORD_BYTES + NORMAL_BYTES + index * 4, true);
      if (coordinate !== 0) magnitudes.push(Math.abs(coordinate));
    }
  }
  const { min, max } = PLAUSIBLE_MAGNITUDE;
  return magnitudes.length > 0 && magnitudes.every((value) => value > min && value < max);
}

/**
 * Resolves with null unless the file's size matches its triangle count. That is the format's only
 * signature: the header is free text, and often starts with "solid" as ASCII STL does.
 */
export async function readExactBinaryStl(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<MeshResult | null> {
  const count = await readStatedCount(source);
  if (count === null || source.size !== HEADER_BYTES + count * RECORD_BYTES) return null;
  return measureRecords(source, count, scheduler);
}

/** Recognises, by its first records, a file that has trailing bytes, is cut short or lacks a count. */
export async function readInexactBinaryStl(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<MeshResult | null> {
  const statedCount = await readStatedCount(source);
  if (statedCount === null || statedCount > MAX_PLAUSIBLE_COUNT) return null;
  // An exporter that writes to a stream cannot go back to fill in the count, and leaves 0.
  const count = statedCount || (source.size - HEADER_BYTES) / RECORD_BYTES;
  if (!Number.isInteger(count)) return null;

  const storedCount = Math.floor((source.size - HEADER_BYTES) / RECORD_BYTES);
  if (!(await hasPlausibleCoordinates(source, Math.min(count, storedCount)))) return null;
  if (storedCount < count) {
    throw new ImportError("corrupt", `the STL file holds ${storedCount} of ${count} triangles`);
  }
  return measureRecords(source, count, scheduler);
}
