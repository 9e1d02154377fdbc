/* The colours are those of core/src/theme/tokens.ts. */
:root {
  color-scheme: dark light;
  --background: #0b1326;
  --card: #171f33;
  --border: #2a3247;
  --text: #dae2fd;
  --muted-text: #9ba1b4;
  --primary: #adc6ff;
  --success: #34d399;
}
@media (prefers-color-scheme: light), print {
  :root {
    --background: #f4f6fb;
    --card: #ffffff;
    --border: #d8deeb;
    --text: #111a2e;
    --muted-text: #555e73;
    --primary: #005ac2;
    --success: #066b4a;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.6 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: anywhere;
}
a { color: var(--primary); text-underline-offset: 3px; }
code { font: 0.875em "JetBrains Mono", ui-monospace, monospace; }
.column { max-width: 46rem; margin: 0 auto; padding: 0 16px; }

header { border-bottom: 1px solid var(--border); background: var(--card); }
header .column { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; }
header a { display: flex; align-items: center; min-height: 56px; text-decoration: none; }
.brand { gap: 8px; color: var(--text); font-weight: 700; }
nav { display: flex; }
nav a { padding: 0 10px; color: var(--muted-text); font-size: 0.875rem; font-weight: 600; }
nav a[aria-current] { color: var(--primary); box-shadow: inset 0 -2px var(--primary); }

main.column { padding-block: 40px; }
h1 { margin: 0; font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 40px 0 12px; font-size: 1.125rem; font-weight: 600; }
p { margin: 12px 0; }
.lead { color: var(--muted-text); }

.card { margin: 16px 0; border: 1px solid var(--border); border-radius: 6px; background: var(--card); }
.summary { margin-top: 24px; padding: 16px; }
.summary h2 {
  margin: 0;
  color: var(--muted-text);
  font-size: 0.6875rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.summary ul { margin: 0; padding-left: 18px; }
.summary li { margin-top: 8px; }
.summary li::marker { color: var(--success); }

dl > div { display: grid; grid-template-columns: 10rem 1fr; gap: 4px 16px; padding: 16px; font-size: 0.875rem; }
dl > div + div { border-top: 1px solid var(--border); }
dt { font-weight: 600; }
dd { margin: 0; }
dd small { display: block; margin-top: 4px; color: var(--muted-text); font-size: inherit; }
@media (max-width: 36rem) {
  dl > div { grid-template-columns: 1fr; }
}

footer { padding: 24px 0; border-top: 1px solid var(--border); color: var(--muted-text); font-size: 0.875rem; }
