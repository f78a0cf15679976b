@font-face { font-family: Poppins; font-weight: 400; font-display: swap; src: url(fonts/poppins-400.woff2); }
@font-face { font-family: Poppins; font-weight: 500; font-display: swap; src: url(fonts/poppins-500.woff2); }
@font-face { font-family: Poppins; font-weight: 600; font-display: swap; src: url(fonts/poppins-600.woff2); }

:root {
  --primary: #1b4272;
  --primary-tint: #e8eff8;
  --navy: #10294a;
  --navy-gradient: linear-gradient(160deg, var(--navy), var(--primary));
  --navy-overlay: rgb(255 255 255 / 12%);
  --accent: #f7be3a;
  --accent-text: #7d5400;
  --accent-tint: #fff5db;
  --success: #0b7a53;
  --success-tint: #e2f5ec;
  --warning: #a15208;
  --warning-tint: #fff0dc;
  --danger: #b92525;
  --danger-tint: #fde9e9;
  --text: #162033;
  --text-muted: #55637a;
  --text-muted-on-navy: #c5d4e8;
  --background: #f4f6fa;
  --surface: #fff;
  --border: #dfe5ee;
  --field-border: #8794a8;
}

/* A tone sets the two colours that badges, tiles, notices and choices use. */
.primary { --tone: var(--primary); --tint: var(--primary-tint); }
.accent { --tone: var(--accent-text); --tint: var(--accent-tint); }
.success { --tone: var(--success); --tint: var(--success-tint); }
.warning { --tone: var(--warning); --tint: var(--warning-tint); }
.danger { --tone: var(--danger); --tint: var(--danger-tint); }
.neutral { --tone: var(--text-muted); --tint: var(--background); }
.tier { --tone: var(--text); }
.tier.bronze { --tint: linear-gradient(135deg, #f3c9a2, #ce8e56); }
.tier.silver { --tint: linear-gradient(135deg, #f6f8fb, #b9c4d3); }
.tier.gold { --tint: linear-gradient(135deg, #ffe59a, #f0b22b); }
.tier.platinum { --tone: var(--surface); --tint: linear-gradient(135deg, #55627c, #1c2538); }

* { box-sizing: border-box; margin: 0; }

body {
  background: var(--background);
  color: var(--text);
  font: 400 0.875rem/1.5 Poppins, sans-serif;
  overflow-wrap: break-word;
}

h1 { font-size: 1.375rem; }
h2 { font-size: 1rem; }
h1, h2, strong { font-weight: 600; }
small { display: block; color: var(--text-muted); font-size: 0.75rem; font-weight: 400; }
ul, ol { padding: 0; list-style: none; }
q, blockquote { white-space: pre-line; }
a { color: var(--primary); font-weight: 600; text-decoration: none; }
a:hover, .notice a { text-decoration: underline; }
button, input, textarea { color: inherit; font: inherit; }
button, summary { cursor: pointer; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.icon { flex: none; width: 1.25rem; height: 1.25rem; fill: currentcolor; }
.muted { color: var(--text-muted); }
.credit { color: var(--success); white-space: nowrap; }
.large-figure { font-size: 1.375rem; }
.copyable { user-select: all; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
