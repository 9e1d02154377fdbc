import type { ScreenDefinition } from "@/navigation/routes";

import { RejectedRecordsScreen } from "./rejected-records-screen";
import { ReplacedEditScreen } from "./replaced-edit-screen";
import { ReplacedEditsScreen } from "./replaced-edits-screen";
import { SignInScreen } from "./sign-in-screen";

export const SYNC_SCREENS: ScreenDefinition[] = [
  { name: "SignIn", component: SignInScreen, isModal: true },
  { name: "RejectedRecords", component: RejectedRecordsScreen },
  { name: "ReplacedEdits", component: ReplacedEditsScreen },
  { name: "ReplacedEdit", component: ReplacedEditScreen },
];
