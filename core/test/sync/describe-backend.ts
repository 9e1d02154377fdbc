import { describeAuthContract } from "./contract/auth-contract";
import { describeLogoContract } from "./contract/logo-contract";
import { describeRecordsContract } from "./contract/records-contract";
import { describeNewEpochScenarios } from "./scenarios/new-epoch-scenarios";
import { describeSecondPhoneScenarios } from "./scenarios/second-phone-scenarios";
import type { SyncBackend } from "./sync-backend";

/** The suite that the in-memory server and the Django server must both pass. */
export function describeBackend(getBackend: () => SyncBackend) {
  describeAuthContract(getBackend);
  describeRecordsContract(getBackend);
  describeLogoContract(getBackend);
  describeSecondPhoneScenarios(getBackend);
  describeNewEpochScenarios(getBackend);
}
