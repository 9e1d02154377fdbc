import { addDays, getLocalDate } from "../formatting/dates";
import { copyPricingSettings } from "../pricing/pricing-settings";
import type { RecordLists } from "../records/collections";
import { MAX_NAME_LENGTH } from "../records/field-schemas";
import { getProfile } from "../workshop/business-profile";
import type { Job } from "./job";
import type { Order, OrderFields, SalesChannel } from "./order";
import { getNextOrderNumber } from "./order-number";
import { priceOrder } from "./order-pricing";
import { recalculateOrder } from "./recalculate";

const FILE_EXTENSION = /(\.gcode)?\.(3mf|[a-z][a-z\d]{0,5})$/i;
/** PrusaSlicer's default name ends like "_0.4n_0.2mm_PLA_MK4S_2h30m". */
const PRUSA_NAME_SUFFIX = /(_[\d.]+n)?_[\d.]+mm_.+_(\d+[dhms])+$/;
/** OrcaSlicer's and Bambu Studio's default name ends like "_PLA_2h30m". */
const ORCA_NAME_SUFFIX = /_[A-Z][A-Z\d+-]*_(\d+[dhms]){2,}$/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the job's name, else its file's name without extension and print settings, else "". */
export function suggestOrderTitle(job: Pick<Job, "name" | "sourceFileName">): string {
  const fileTitle = (job.sourceFileName ?? "")
    .replace(FILE_EXTENSION, "")
    .replace(PRUSA_NAME_SUFFIX, "")
    .replace(ORCA_NAME_SUFFIX, "")
    .replace(/_+/g, " ");
  const title = job.name.trim() || fileTitle.trim();
  return title.slice(0, MAX_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE, "");
}

type InitialFields = Pick<
  OrderFields,
  "number" | "status" | "deadline" | "payments" | "completedAt" | "declinedAt"
>;

function createInitialFields(records: RecordLists, now: Date): InitialFields {
  return {
    number: getNextOrderNumber(records.orders),
    status: "open",
    deadline: addDays(getLocalDate(now), getProfile(records).leadTimeDays),
    payments: [],
    completedAt: null,
    declinedAt: null,
  };
}

/** Returns the fields of an Open order for the calculator's job. The client is still empty. */
export function createOrderFields(
  { job, channel }: { job: Job; channel: SalesChannel },
  records: RecordLists,
  now: Date,
): OrderFields {
  const profile = getProfile(records);
  return priceOrder({
    ...createInitialFields(records, now),
    clientName: "",
    clientContact: "",
    title: suggestOrderTitle(job),
    notes: "",
    jobs: [job],
    channel,
    depositPct: profile.depositPct,
    pricingSettings: copyPricingSettings(profile),
    discountPct: 0,
    shippingCost: 0,
    priceOverride: null,
  });
}

/** Returns the fields of a new Open order at today's rates, without payments or earlier dates. */
export function duplicateOrder(order: Order, records: RecordLists, now: Date): OrderFields {
  const { id, createdAt, updatedAt, updatedBy, deleted, ...fields } = order;
  return recalculateOrder({ ...fields, ...createInitialFields(records, now) }, records);
}
