import account from "./account.json";
import billing from "./billing.json";
import calculator from "./calculator.json";
import common from "./common.json";
import currencies from "./currencies.json";
import data from "./data.json";
import documentsUi from "./documents-ui.json";
import fileImport from "./file-import.json";
import onboarding from "./onboarding.json";
import orders from "./orders.json";
import sync from "./sync.json";
import workshop from "./workshop.json";

export const es = {
  account,
  billing,
  calculator,
  common,
  currencies,
  data,
  documentsUi,
  fileImport,
  onboarding,
  orders,
  sync,
  workshop,
};
