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

const MODEL_FILE_EXTENSIONS = /(\.(3mf|b?gcode|gco|g|gx|ufp|stl|obj|sl1s?|ctb|goo|zip))+$/i;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the job's name, else its file's name without the extension, else "". */
export function suggestOrderTitle(job: Pick<Job, "name" | "sourceFileName">): string {
  const fileTitle = (job.sourceFileName ?? "")
    .replace(MODEL_FILE_EXTENSIONS, "")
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
