import { EMPTY_VALUE } from "../../formatting/formatter";
import type { Job } from "../../orders/job";
import {
  calculateGramsByLine,
  calculatePurgeGrams,
  calculateTotalMinutes,
} from "../../orders/job-usage";
import type { DocumentLocale } from "../document-locale";
import { hasText, html, renderSwatch, renderUserText, type SafeHtml } from "../html";
import { listPlateLabels } from "./plate-labels";

interface JobHeading {
  name: string;
  /** Identifies the job on a page that is separated from the rest of the sheet. */
  reference: string | null;
}

export function calculateJobGrams(job: Job): number {
  return calculateGramsByLine(job).reduce((total, grams) => total + grams, 0);
}

export function renderFact(label: string, value: SafeHtml | string, hint?: string): SafeHtml {
  return html`<div class="fact">
    <dt class="label">${label}</dt>
    <dd class="fact-value">${value}</dd>
    ${hint !== undefined && html`<dd class="muted">${hint}</dd>`}
  </div>`;
}

function renderFacts(job: Job, { t, formatter }: DocumentLocale): SafeHtml {
  const purgeGrams = calculatePurgeGrams(job);
  const duration = formatter.formatDuration(job.printMinutes);
  const grams = formatter.formatGrams(purgeGrams);
  return html`<dl class="facts">
    ${renderFact(
      t("documents.jobSheet.printer"),
      job.printer ? renderUserText(job.printer.name) : EMPTY_VALUE,
    )}
    ${renderFact(
      t("documents.jobSheet.printTime"),
      formatter.formatDuration(calculateTotalMinutes(job)),
      job.plates > 1 ? t("documents.jobSheet.perPlate", { duration }) : undefined,
    )}
    ${renderFact(
      t("documents.jobSheet.weight"),
      formatter.formatGrams(calculateJobGrams(job)),
      purgeGrams > 0 ? t("documents.jobSheet.includesPurge", { grams }) : undefined,
    )}
    ${renderFact(t("documents.jobSheet.pieces"), formatter.formatNumber(job.quantity))}
  </dl>`;
}

function renderList(label: string, className: string, items: SafeHtml[]): SafeHtml | false {
  return (
    items.length > 0 &&
    html`<div class="list ${className}">
      <h3 class="label">${label}</h3>
      <ul>
        ${items}
      </ul>
    </div>`
  );
}

function renderMaterials(job: Job, { t, formatter }: DocumentLocale): SafeHtml[] {
  const gramsByLine = calculateGramsByLine(job);
  return job.materialLines.map((line, index) => {
    const defaultName = t("documents.jobSheet.unnamedMaterial", { number: index + 1 });
    return html`<li>
      ${renderSwatch(line.colour)}
      <span class="name">${renderUserText(hasText(line.name) ? line.name : defaultName)}</span>
      <strong class="figure">${formatter.formatGrams(gramsByLine[index] ?? 0)}</strong>
    </li>`;
  });
}

function renderTask(name: string, amount: string): SafeHtml {
  return html`<li>
    <span class="tick-box"></span>
    <span class="name">${renderUserText(name)}</span>
    <span class="figure">${amount}</span>
  </li>`;
}

function renderTasks(job: Job, { t, formatter }: DocumentLocale): SafeHtml {
  const laborTasks = job.laborLines.map(({ kind, hours }) =>
    renderTask(t(`shared.laborKind.${kind}`), formatter.formatHours(hours)),
  );
  const hardwareTasks = job.hardwareLines.map(({ name, qty }) =>
    renderTask(name, `× ${formatter.formatNumber(qty)}`),
  );
  return html`<div class="task-lists">
    ${renderList(t("documents.jobSheet.labor"), "tasks", laborTasks)}
    ${renderList(t("shared.collection.hardware"), "tasks", hardwareTasks)}
  </div>`;
}

export function renderJobSection(job: Job, heading: JobHeading, locale: DocumentLocale): SafeHtml {
  const { t } = locale;
  const plates = listPlateLabels(job.plates).map(
    (label) => html`<li><span class="tick-box"></span><span class="figure">${label}</span></li>`,
  );
  return html`<section class="job">
    <header class="job-header">
      <div class="name">
        <h2>${renderUserText(heading.name)}</h2>
        ${job.sourceFileName !== null && html`<p class="muted">${renderUserText(job.sourceFileName)}</p>`}
      </div>
      ${heading.reference !== null && html`<p class="job-reference figure">${heading.reference}</p>`}
    </header>
    ${renderFacts(job, locale)}
    ${renderList(t("documents.jobSheet.filament"), "materials", renderMaterials(job, locale))}
    ${renderList(t("documents.jobSheet.plates"), "plates", plates)} ${renderTasks(job, locale)}
  </section>`;
}
