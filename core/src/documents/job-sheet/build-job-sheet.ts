import { calculateTotalMinutes } from "../../orders/job-usage";
import type { Order } from "../../orders/order";
import { formatOrderNumber } from "../../orders/order-number";
import type { DocumentLocale } from "../document-locale";
import { buildPdfFileName } from "../file-name";
import {
  hasText,
  html,
  renderMainHeading,
  renderParagraphs,
  renderUserText,
  type SafeHtml,
} from "../html";
import type { PrintDocument } from "../print-document";
import { calculateJobGrams, renderFact, renderJobSection } from "./job-section";
import { JOB_SHEET_STYLESHEET } from "./job-sheet-stylesheet";

function renderMasthead(order: Order, title: string, { t, formatter }: DocumentLocale): SafeHtml {
  return html`<header class="masthead">
    <div class="heading">
      <p class="eyebrow">${title}</p>
      ${renderMainHeading(order.title)}
      ${
        hasText(order.clientName) &&
        html`<p class="client">
          <span class="muted">${t("documents.jobSheet.client")}:</span>
          ${renderUserText(order.clientName)}
        </p>`
      }
    </div>
    <dl class="deadline">
      <dt class="label">${t("documents.jobSheet.deadline")}</dt>
      <dd>${formatter.formatDate(order.deadline)}</dd>
    </dl>
  </header>`;
}

function renderSummary({ jobs }: Order, { t, formatter }: DocumentLocale): SafeHtml {
  const minutes = jobs.reduce((total, job) => total + calculateTotalMinutes(job), 0);
  const grams = jobs.reduce((total, job) => total + calculateJobGrams(job), 0);
  const plateCount = jobs.reduce((total, job) => total + job.plates, 0);
  return html`<dl class="facts summary">
    ${renderFact(t("documents.jobSheet.jobs"), formatter.formatNumber(jobs.length))}
    ${renderFact(t("documents.jobSheet.printTime"), formatter.formatDuration(minutes))}
    ${renderFact(t("documents.jobSheet.weight"), formatter.formatGrams(grams))}
    ${renderFact(t("documents.jobSheet.plates"), formatter.formatNumber(plateCount))}
  </dl>`;
}

function renderSignOff({ t }: DocumentLocale): SafeHtml {
  return html`<footer class="sign-off label">
    <p>${t("documents.jobSheet.printedBy")}</p>
    <p>${t("documents.jobSheet.checkedBy")}</p>
    <p>${t("documents.jobSheet.finishedOn")}</p>
  </footer>`;
}

/** The sign-off shares a block with the last job, so that it is not left alone on a page. */
function renderJobs({ jobs, title, number }: Order, locale: DocumentLocale): SafeHtml[] {
  const hasSeveralJobs = jobs.length > 1;
  return jobs.map((job, index) => {
    const defaultName = hasSeveralJobs
      ? locale.t("documents.jobSheet.unnamedJob", { number: index + 1 })
      : title;
    const reference = hasSeveralJobs
      ? `#${formatOrderNumber(number)} · ${index + 1}/${jobs.length}`
      : null;
    const section = renderJobSection(
      job,
      { name: hasText(job.name) ? job.name : defaultName, reference },
      locale,
    );
    const isLastJob = index === jobs.length - 1;
    return html`<div class="job-block">${section} ${isLastJob && renderSignOff(locale)}</div>`;
  });
}

/** The sheet for the workbench. It shows no price. */
export function buildJobSheet(order: Order, locale: DocumentLocale): PrintDocument {
  const { t } = locale;
  const title = `${t("documents.jobSheet.title")} #${formatOrderNumber(order.number)}`;
  const body = html`<main class="document job-sheet">
    ${renderMasthead(order, title, locale)} ${order.jobs.length > 1 && renderSummary(order, locale)}
    ${
      hasText(order.notes) &&
      html`<section class="notes">
        <h2 class="label">${t("documents.jobSheet.notes")}</h2>
        ${renderParagraphs(order.notes)}
      </section>`
    }
    <div>${renderJobs(order, locale)}</div>
  </main>`;

  return {
    title,
    fileName: buildPdfFileName(title, order.clientName),
    language: locale.language,
    bodyHtml: body.markup,
    stylesheet: JOB_SHEET_STYLESHEET,
  };
}
