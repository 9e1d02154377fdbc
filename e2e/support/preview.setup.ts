import { test } from "@playwright/test";

import { exportPreview } from "./preview-server";

test("export the phone app's preview", exportPreview);
