@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url('fonts/inter-400.woff2'); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url('fonts/inter-600.woff2'); }
@font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url('fonts/inter-700.woff2'); }
@font-face { font-family: Barlow; font-weight: 600; font-display: swap; src: url('fonts/barlow-semi-condensed-600.woff2'); }

/* The values of the app's dark and light themes. */
:root {
  color-scheme: dark light;
  --background: #151718;
  --surface: #1e2024;
  --surface-raised: #282b31;
  --text: #ffffff;
  --text-secondary: #a3a8af;
  --accent: #8dc28a;
  --on-accent: #12170f;
  --success: #6fd08c;
  --danger: #f58078;
  --warning: #f0b830;
  --border: color-mix(in srgb, var(--text) 9%, transparent);
  --control-border: color-mix(in srgb, var(--text-secondary) 66%, var(--surface));
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f3f4f1;
    --surface: #ffffff;
    --surface-raised: #e9ebe7;
    --text: #15181a;
    --text-secondary: #565c63;
    --accent: #2b6e3a;
    --on-accent: #ffffff;
    --success: #19703a;
    --danger: #b82c25;
    --warning: #845a00;
  }
}

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body {
  min-height: 100dvh;
  padding: 0 16px 48px;
  background: radial-gradient(640px 420px at 0 0, color-mix(in srgb, var(--accent) 15%, transparent), transparent) no-repeat var(--background);
  color: var(--text);
  font: 400 0.9375rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.6px; text-wrap: balance; }
h2 { font-size: 1.0625rem; font-weight: 600; letter-spacing: -0.2px; }
strong { color: var(--text); font-weight: 600; }
a { color: var(--accent); font-weight: 600; text-decoration: none; }
ul { padding: 0; list-style: none; }

.secondary { color: var(--text-secondary); }
.small { font-size: 0.8125rem; }
.label { font-size: 0.6875rem; font-weight: 700; letter-spacing: 1.3px; text-transform: uppercase; }
.number { font-family: Barlow, Inter, sans-serif; font-weight: 600; font-variant-numeric: tabular-nums; line-height: 1.1; white-space: nowrap; }
.unit { margin-inline-start: 3px; color: var(--text-secondary); font: 400 0.8125rem Inter, sans-serif; }
.icon { flex: none; vertical-align: middle; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }

.page { max-width: 760px; margin-inline: auto; }
.page.narrow { max-width: 420px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; align-content: start; }
.stack.loose { gap: 16px; }
.stack.stretch { align-content: stretch; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr)); gap: 10px; }
.spread { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 2px 12px; }

.site-header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px 16px; padding-block: 16px; }
.brand { display: flex; align-items: center; gap: 10px; min-height: 48px; color: var(--text); font-size: 1.5rem; font-weight: 700; letter-spacing: -0.8px; }
.brand .label { padding-top: 7px; color: var(--accent); }
.title-bar { display: flex; align-items: center; gap: 12px; min-height: 48px; margin-block: 4px; }
.title-bar h1 { min-width: 0; }

@media (min-width: 600px) {
  .site-header { padding-block: 32px 20px; }
  .narrow .site-header { padding-top: clamp(32px, 9vh, 120px); }
}

@media (max-width: 599px) {
  .site-header .segments { flex-basis: 100%; }
}
