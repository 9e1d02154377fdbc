import { extractJob } from "@layerworth/core/calculator/calculator-draft";

import { useResultRequest } from "@/navigation/screen-results";
import type { FileReference } from "@/services/services";

import { type JobForm, replaceValues } from "./job-form";

/** Returns a function that lets the owner confirm a file's values, and then puts them in `form`. */
export function useFileImport(form: JobForm): (file: FileReference) => Promise<void> {
  const requestResult = useResultRequest();
  return async (file) => {
    const job = await requestResult("FileImport", { file, job: extractJob(form.getValues()) });
    if (job) replaceValues(form, { ...form.getValues(), ...job });
  };
}
