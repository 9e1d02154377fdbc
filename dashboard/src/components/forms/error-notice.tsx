import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "../../data/describe-error";
import { Notice } from "../ui/notice";

export function ErrorNotice({ title, error }: { title?: string; error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (error === null) return null;
  return (
    <Notice tone="danger">
      {title && <strong className="block font-semibold">{title}</strong>}
      {describeError(error, t)}
    </Notice>
  );
}
