.container { max-width: 1240px; margin-inline: auto; padding-inline: 24px; }
main.container { padding-block: 24px 48px; }
.stack { display: flex; flex-direction: column; gap: 16px; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 360px; gap: 16px; align-items: start; }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr)); gap: 16px; }
.product-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(250px, 1fr)); gap: 16px; }

.skip-link { position: absolute; top: 8px; left: 8px; z-index: 1; }
.skip-link:not(:focus) { translate: -200%; }

.header { border-radius: 0 0 24px 24px; background: var(--navy-gradient); color: var(--surface); }
.header a:hover { text-decoration: none; }
.header :focus-visible, .brand:focus-visible { outline-color: var(--accent); }

.top-bar { display: flex; align-items: center; gap: 12px 24px; padding-block: 16px 12px; }
.brand { display: flex; flex: none; align-items: center; gap: 12px; color: var(--surface); font-size: 1.125rem; }
.brand strong { display: block; line-height: 1.3; }
.brand small { color: var(--text-muted-on-navy); }

.search { display: flex; flex: 0 1 380px; margin-left: auto; border-radius: 24px; background: var(--surface); color: var(--text); }
.search input { flex: 1; width: 0; padding-left: 20px; border: 0; outline: 0; background: none; font-size: 1rem; }
.search:has(input:focus-visible) { outline: 2px solid var(--accent); outline-offset: 2px; }
.search .icon-button { background: none; color: var(--primary); }
.sign-out { display: flex; align-items: center; gap: 12px; font-weight: 500; }
.sign-out .icon-button { background: var(--navy-overlay); }

.navigation { display: flex; gap: 4px; }
.navigation a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding-inline: 16px;
  border-radius: 14px;
  color: var(--text-muted-on-navy);
  font-weight: 500;
  white-space: nowrap;
}
.navigation a:is(:hover, [aria-current]) { background: var(--navy-overlay); color: var(--surface); }
.navigation [aria-current] .icon { color: var(--accent); }

.heading { display: flex; align-items: center; justify-content: space-between; gap: 16px 32px; padding-block: 20px 28px; }
.heading > div { min-width: 0; }
.heading h1 { font-size: 1.75rem; }
.subtitle { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; color: var(--text-muted-on-navy); overflow-wrap: anywhere; }

.figures { display: flex; flex: none; padding-block: 12px; border-radius: 16px; background: var(--navy-overlay); }
.figures > * { flex: auto; padding-inline: 28px; color: var(--text-muted-on-navy); font-size: 0.75rem; font-weight: 400; text-align: center; }
.figures > * + * { border-left: 1px solid var(--navy-overlay); }
.figures a:hover { color: var(--surface); }
.figures strong { display: block; color: var(--accent); font-size: 1.75rem; white-space: nowrap; }

.standalone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
  background: var(--navy-gradient);
}
.standalone .card { width: min(400px, 100%); padding: 24px; border-radius: 24px; }

/* Keeps the decision beside the evidence, where the window is tall enough for all of it. */
@media (width > 960px) and (height > 860px) {
  .side-panel { position: sticky; top: 16px; }
}

@media (width > 960px) {
  nav.section-links { display: none; }
}

@media (width <= 960px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
}

@media (width <= 800px) {
  .container { padding-inline: 16px; }
  main.container { padding-top: 16px; }
  .top-bar { flex-wrap: wrap; justify-content: space-between; }
  .search { flex-basis: 100%; order: 1; }
  .sign-out span { display: none; }

  .navigation { gap: 0; padding-inline: 8px; }
  .navigation a { flex: auto; flex-direction: column; gap: 2px; padding: 10px 2px 6px; font-size: 0.6875rem; }
  .navigation .count { position: absolute; top: 0; right: calc(50% - 24px); min-width: 18px; padding-inline: 4px; line-height: 18px; }

  .heading { flex-direction: column; align-items: stretch; padding-block: 16px; }
  .heading h1 { font-size: 1.375rem; }
  .figures > * { padding-inline: 6px; }
  .figures strong { font-size: 1.125rem; }
}
