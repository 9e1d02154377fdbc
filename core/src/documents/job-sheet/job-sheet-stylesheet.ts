import { BASE_STYLESHEET } from "../base-stylesheet";

/** The same for every order, so that a page under a CSP can serve it as a file. */
export const JOB_SHEET_STYLESHEET = `${BASE_STYLESHEET}
.job-sheet .label { font-size: 11px; }
.job-sheet .masthead { display: flex; align-items: flex-start; gap: 24px; }
.job-sheet .heading { flex: 1; }
.job-sheet .eyebrow { font-size: 18px; }
.job-sheet h1 { margin: 2px 0 6px; font-size: 30px; line-height: 1.15; letter-spacing: -0.02em; }
.job-sheet h1.long { font-size: 20px; line-height: 1.25; }
.job-sheet .client { font-size: 17px; }
.job-sheet .deadline { padding: 12px 18px; border: 2px solid var(--accent); border-radius: 6px; }
.job-sheet .deadline .label { color: var(--accent); }
.job-sheet .deadline dd { font-size: 26px; font-weight: 700; white-space: nowrap; }

.job-sheet .facts { display: flex; flex-wrap: wrap; gap: 10px 28px; padding: 14px 18px; }
.job-sheet .fact { flex: none; }
.job-sheet .fact:first-child { flex: 1 1 auto; }
.job-sheet .fact-value { font-size: 20px; font-weight: 700; line-height: 1.3; }
.job-sheet .summary { margin-top: 20px; border-radius: 6px; background: var(--tint); }
.job-sheet .summary .fact { flex: 1 0 auto; }

.job-sheet .job-block { margin-top: 20px; break-inside: avoid; }
.job-sheet .job-block:first-child { break-inside: auto; }
.job-sheet .job { border: 1px solid var(--outline); border-radius: 6px; }
.job-sheet .job > * { break-inside: avoid; }
.job-sheet .job-header {
  display: flex;
  align-items: baseline;
  gap: 16px;
  padding: 11px 18px;
  border-bottom: 1px solid var(--border);
  border-radius: 5px 5px 0 0;
  background: var(--tint);
}
.job-sheet h2 { font-size: 19px; line-height: 1.3; }
.job-sheet .job-reference { color: var(--accent); font-size: 16px; font-weight: 600; }
.job-sheet .list { padding: 12px 18px 14px; border-top: 1px solid var(--border); }
.job-sheet .list li { display: flex; align-items: center; gap: 10px; break-inside: avoid; }
.job-sheet .name { flex: 1; }
.job-sheet .materials li { margin-top: 8px; font-size: 18px; line-height: 1.3; }
.job-sheet .swatch { width: 28px; height: 28px; }
.job-sheet .plates li { display: inline-flex; gap: 7px; min-width: 64px; padding: 8px 12px 0 0; }
.job-sheet .plates .figure { font-size: 16px; font-weight: 600; }
.job-sheet .tick-box {
  flex: none;
  width: 22px;
  height: 22px;
  border: 1.5px solid var(--text);
  border-radius: 4px;
}
.job-sheet .task-lists { display: flex; }
.job-sheet .tasks { flex: 1; }
.job-sheet .tasks + .tasks { border-left: 1px solid var(--border); }
.job-sheet .tasks li { margin-top: 8px; font-size: 15px; line-height: 1.3; }

.job-sheet .notes { margin-top: 24px; font-size: 16px; }
.job-sheet .notes .label { margin-bottom: 4px; break-after: avoid; }
.job-sheet .sign-off { display: flex; gap: 24px; padding-top: 56px; break-inside: avoid; }
.job-sheet .sign-off p { flex: 1; padding-top: 6px; border-top: 1px solid var(--outline); }
`;
