import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildMetadata,
  buildOrder,
  buildProfile,
  buildRecordLists,
  generateId,
} from "../../test/builders";
import { createOrderFields, duplicateOrder, suggestOrderTitle } from "./new-order";
import { orderSchema } from "./order";

const LATE_EVENING = new Date("2027-03-28T23:30");

describe("suggestOrderTitle", () => {
  it.each([
    ["Wall_hook_v2.gcode.3mf", "Wall hook v2"],
    ["bracket v1.2.STL", "bracket v1.2"],
    ["lamp.bgcode", "lamp"],
    ["bust.pwma", "bust"],
    ["Shop_sign_0.4n_0.2mm_PLA_MK4S_2h30m.bgcode", "Shop sign"],
    ["clip_0.15mm_PETG_MK3S_45m.gcode", "clip"],
    ["Wall_hook_PLA-CF_45m12s.gcode", "Wall hook"],
    ["reel_HDMI_2m.stl", "reel HDMI 2m"],
    ["spacer_3mm_v2.stl", "spacer 3mm v2"],
    [null, ""],
  ])("turns the file name %s into %j", (sourceFileName, expected) => {
    expect(suggestOrderTitle({ name: " ", sourceFileName })).toBe(expected);
  });

  it("prefers the job's name", () => {
    expect(suggestOrderTitle({ name: "Hooks", sourceFileName: "a.stl" })).toBe("Hooks");
  });

  it("shortens a long file name without splitting a character", () => {
    const sourceFileName = `${"a".repeat(199)}🙂.stl`;

    expect(suggestOrderTitle({ name: "", sourceFileName })).toBe("a".repeat(199));
  });
});

describe("createOrderFields", () => {
  const records = buildRecordLists({
    profile: [buildProfile({ leadTimeDays: 5, depositPct: 30, taxPct: 10 })],
    orders: [buildOrder({ number: 41 })],
  });
  const calculation = { job: buildJob({ name: "Hooks" }), channel: "card" as const };
  const fields = createOrderFields(calculation, records, LATE_EVENING);

  it("creates a valid open order with the next number", () => {
    expect(orderSchema.parse({ ...fields, ...buildMetadata() })).toMatchObject({
      number: 42,
      status: "open",
      title: "Hooks",
      channel: "card",
    });
  });

  it("sets the deadline to the local day plus the lead time", () => {
    expect(fields.deadline).toBe("2027-04-02");
  });

  it("takes the deposit and the rates from the profile", () => {
    expect(fields).toMatchObject({ depositPct: 30, snapshot: { price: 2.2 } });
  });
});

describe("duplicateOrder", () => {
  const material = buildMaterial({ pricePerKg: 20 });
  const order = buildOrder({
    number: 3,
    status: "done",
    notes: "Matte finish",
    jobs: [buildJob({ materialLines: [buildMaterialLine({ material })] })],
    payments: [{ id: generateId(), amount: 2, paymentDate: "2027-03-10" }],
  });
  const records = buildRecordLists({
    orders: [order],
    materials: [{ ...material, pricePerKg: 30 }],
  });
  const duplicate = duplicateOrder(order, records, LATE_EVENING);

  it("keeps the client, title and notes", () => {
    expect(duplicate).toMatchObject({
      clientName: order.clientName,
      title: order.title,
      notes: "Matte finish",
    });
  });

  it("clears payments, status and dates", () => {
    expect(duplicate).toMatchObject({
      number: 4,
      status: "open",
      payments: [],
      completedAt: null,
      declinedAt: null,
      deadline: "2027-04-04",
    });
  });

  it("uses today's rates", () => {
    expect(duplicate.snapshot.price).toBe(3);
  });

  it("does not carry the original's id", () => {
    expect(duplicate).not.toHaveProperty("id");
  });
});
