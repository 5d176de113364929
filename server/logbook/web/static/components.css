.card { padding: clamp(16px, 4.4vw, 20px); border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
.hero {
  border-color: color-mix(in srgb, var(--accent) 40%, transparent);
  background: linear-gradient(135deg, color-mix(in srgb, var(--accent) 28%, var(--surface)), color-mix(in srgb, var(--accent) 4%, var(--surface)));
}
.hero .secondary, .hero .unit { color: color-mix(in srgb, var(--text) 82%, transparent); }
.hero .icon-tile { margin-bottom: 18px; }

/* --tone is the colour of a tinted element. */
:root { --tone: var(--accent); }
.tone-danger { --tone: var(--danger); }
.tone-warning { --tone: var(--warning); }
.tone-success { --tone: var(--success); }

.icon-tile { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 13px; background: color-mix(in srgb, var(--tone) 15%, transparent); color: var(--tone); }
.icon-tile .icon { width: 26px; height: 26px; }
.icon-tile.large { width: 56px; height: 56px; border-radius: 17px; background: var(--tone); color: var(--on-accent); }
.icon-tile.large .icon { width: 28px; height: 28px; }
.hero.tone-danger, .hero.tone-warning {
  border-color: color-mix(in srgb, var(--tone) 40%, transparent);
  background: linear-gradient(135deg, color-mix(in srgb, var(--tone) 20%, var(--surface)), var(--surface));
}

.notice { display: flex; gap: 10px; padding: 14px 16px; border: 1px solid color-mix(in srgb, var(--tone) 40%, transparent); border-radius: 14px; background: color-mix(in srgb, var(--tone) 13%, var(--background)); font-weight: 600; }
.notice .icon { color: var(--tone); }

.button { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 50px; padding: 8px 24px; border: 0; border-radius: 25px; background: var(--tone); color: var(--on-accent); font: inherit; font-weight: 700; text-align: center; cursor: pointer; }
.button.neutral { border: 1px solid var(--border); background: var(--surface-raised); color: var(--text); font-weight: 600; }
.button.tinted { background: color-mix(in srgb, var(--tone) 13%, var(--surface)); color: var(--tone); }
.button.plain { background: none; color: var(--tone); font-weight: 600; }
.button.round { flex: none; width: 48px; min-height: 48px; padding: 0; }
.button, .row, .segments a { transition: opacity 120ms; }
.button:hover, a.row:hover { opacity: 0.88; }
.button:active, a.row:active, .segments a:active { opacity: 0.7; }
[aria-busy='true'] button.button { opacity: 0.5; cursor: progress; }
.busy-message { display: none; }
[aria-busy='true'] .busy-message { display: block; }
.push-down { display: flex; flex-direction: column; gap: 16px; }
.push-down > :last-child { margin-top: auto; }

.segments { display: flex; padding: 0 2px; border-radius: 16px; background: var(--surface); }
.segments a { display: grid; flex: 1; place-items: center; min-height: 48px; padding-inline: 14px; border: solid transparent; border-width: 4px 2px; border-radius: 16px; background-clip: padding-box; color: var(--text-secondary); font-size: 0.8125rem; }
.segments a:hover { color: var(--text); }
.segments a[aria-current] { background-color: var(--accent); color: var(--on-accent); }
.site-header .segments a[aria-current] { background-color: var(--surface-raised); color: var(--text); }

.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 6px; }
.field label { font-size: 0.8125rem; font-weight: 600; }
.control { position: relative; }
/* iOS zooms in on a field whose text is below 16px. */
.field input { width: 100%; min-height: 50px; padding: 12px 14px; border: 1px solid var(--control-border); border-radius: 12px; background: var(--background); color: inherit; font: inherit; font-size: 1.0625rem; }
.field input:focus-visible { outline-offset: -1px; }
.field input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
.field input:has(+ .password-toggle) { padding-inline-end: 50px; }
.field input[type='file'] { padding: 8px; border-style: dashed; color: var(--text-secondary); font-size: 0.8125rem; cursor: pointer; }
.field input::file-selector-button { min-height: 36px; margin-inline-end: 10px; padding-inline: 14px; border: 0; border-radius: 18px; background: var(--surface-raised); color: var(--text); font: inherit; font-weight: 600; }
.field-error { color: var(--danger); font-size: 0.8125rem; }
.password-toggle { position: absolute; inset-block: 0; inset-inline-end: 0; display: grid; place-items: center; width: 50px; padding: 0; border: 0; border-radius: 12px; background: none; color: var(--text-secondary); cursor: pointer; }
.password-toggle[aria-pressed='true'] .icon:first-child, .password-toggle[aria-pressed='false'] .icon:last-child { display: none; }

.list { padding-block: 2px; padding-inline: 16px; }
.list li + li { border-top: 1px solid var(--border); }
.row { display: flex; align-items: center; gap: 12px; padding-block: 13px; color: inherit; font-weight: 400; }
.row-text { display: grid; flex: 1; grid-template-columns: minmax(0, 1fr); min-width: 0; }
.row-text .truncate { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.row-figures { display: grid; gap: 2px; text-align: end; }
.row-figures .number { font-size: 1.375rem; }
.section-heading { padding: 12px 4px 0; color: var(--text-secondary); }

.headline { font-size: clamp(2.25rem, 11.5vw, 3.75rem); }
.figures { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 12px 8px; }
.figures.packed { justify-content: start; column-gap: 32px; }
.totals { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 10px 32px; }
.figures dt { font-size: 0.8125rem; }
.figures dd { font-size: clamp(1.375rem, 6.6vw, 1.625rem); }
.address { display: inline-block; max-width: 100%; }
.account-email { font-size: clamp(1.25rem, 5vw, 1.625rem); font-weight: 700; line-height: 1.2; letter-spacing: -0.5px; }
.note { white-space: pre-wrap; }

.table-scroll { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 0 10px 6px; text-align: end; }
tr > :first-child { padding-inline-start: 0; color: var(--text-secondary); text-align: start; }
thead th { color: var(--text-secondary); }
tbody tr { border-top: 1px solid var(--border); font-size: clamp(1rem, 4.9vw, 1.1875rem); }
tbody th { font-weight: 600; }
tr.rest { color: var(--text-secondary); font-size: 0.9375rem; }
.target { color: var(--tone); }
.target .icon { width: 14px; height: 14px; margin-inline-end: 3px; }

.empty { justify-items: center; padding-block: 40px; text-align: center; }
.empty p { max-width: 340px; }
.empty .button { width: auto; }
.pagination { display: grid; grid-template-columns: 48px auto 48px; align-items: center; justify-content: center; gap: 16px; padding-top: 8px; }

progress { width: 100%; height: 8px; overflow: hidden; border: 0; border-radius: 4px; background: var(--surface-raised); appearance: none; }
progress::-webkit-progress-bar { background: var(--surface-raised); }
progress::-webkit-progress-value { border-radius: 4px; background: var(--accent); }
progress::-moz-progress-bar { background: var(--accent); }

@media (prefers-reduced-motion: reduce) {
  * { transition: none !important; }
}
