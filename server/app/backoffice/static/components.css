.card { container-type: inline-size; padding: 20px; border-radius: 16px; background: var(--surface); box-shadow: 0 2px 8px rgb(16 41 74 / 7%); }
.card.highlighted { box-shadow: 0 0 0 2px var(--accent); }
.card:not(.stack) > :is(h2, header) { margin-bottom: 12px; }
.card > header { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.card > header a { margin-block: -14px; padding-block: 14px; white-space: nowrap; }
a.card, a.row { color: inherit; font-weight: inherit; text-decoration: none; }
a.card:hover { box-shadow: 0 0 0 2px var(--primary); }

summary { display: flex; align-items: center; justify-content: space-between; margin: -16px; padding: 16px; }
summary::-webkit-details-marker { display: none; }
[open] > summary { margin-bottom: -4px; }
[open] > summary .icon { rotate: 90deg; }

.badge, .tile, .marker, .notice { background: var(--tint); color: var(--tone); }

.badges { display: flex; flex-wrap: wrap; gap: 4px; }
.badge { display: inline-flex; align-items: center; gap: 4px; padding: 3px 10px 3px 8px; border-radius: 12px; font-size: 0.75rem; font-weight: 600; vertical-align: middle; }
.badge .icon { width: 1rem; height: 1rem; }
.count { min-width: 22px; padding-inline: 6px; border-radius: 11px; background: var(--accent); color: var(--navy); font-size: 0.75rem; font-weight: 600; line-height: 22px; text-align: center; }

.tile { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 12px; }
.tile img { width: 34px; height: 34px; }
.tile.large { width: 88px; height: 88px; margin-bottom: 8px; border-radius: 50%; }
.tile.large .icon { width: 40px; height: 40px; }

.identity { display: flex; align-items: center; gap: 12px; }
.identity > div { flex: 1; min-width: 0; }

.notice { display: flex; gap: 12px; padding: 14px 16px; border-radius: 14px; }
.notice[role] { box-shadow: inset 0 0 0 1px var(--tone); }
.notice > div { min-width: 0; }
.notice p { color: var(--text); }

.empty-state { display: flex; flex-direction: column; align-items: center; gap: 4px; max-width: 440px; margin: auto; padding-block: 24px; text-align: center; }
.empty-state strong { color: var(--text); font-size: 1.125rem; }

.quote { padding: 12px 16px; border-radius: 14px; background: var(--background); }
.quote figcaption { color: var(--text-muted); font-size: 0.75rem; }
.quote blockquote { font-weight: 500; }

.facts > div { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding-block: 10px; }
.facts > div + div, .rows > li + li { border-top: 1px solid var(--border); }
.facts dt { flex-shrink: 0; max-width: 65%; color: var(--text-muted); }
.facts dd { min-width: 0; font-weight: 500; text-align: right; }

.row { display: flex; align-items: center; gap: 6px 16px; padding-block: 12px; }
.row > * { flex: 1; min-width: 0; }
.row > .row-end { flex: 0 0 auto; min-width: 104px; text-align: right; }
a.row { margin-inline: -8px; padding-inline: 8px; border-radius: 12px; }
a.row:is(:hover, :active) { background: var(--background); }

@container (width < 620px) {
  .row { display: grid; grid-template-columns: minmax(0, 1fr) auto; column-gap: 8px; }
  .row > :not(.identity, .row-end) { grid-column: 1 / -1; padding-left: 56px; }
  .row > .row-end { grid-area: 1 / 2; min-width: 0; }
}

.timeline li { position: relative; display: flex; gap: 12px; }
.timeline li > div { min-width: 0; padding-top: 3px; }
.timeline a { display: block; font-weight: 500; }
.timeline li:not(:last-child) { padding-bottom: 12px; }
.timeline li:not(:last-child)::before { content: ""; position: absolute; inset: 30px auto 2px 13px; border-left: 2px solid var(--border); }
.marker { display: grid; flex: none; place-items: center; width: 28px; height: 28px; border-radius: 50%; }
.marker .icon { width: 16px; height: 16px; }

.tabs { display: flex; flex-wrap: wrap; gap: 8px; }
.tabs a { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 48px; padding-inline: 16px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); font-weight: 500; text-decoration: none; white-space: nowrap; }
.tabs a:hover { border-color: var(--primary); }
.tabs [aria-current] { border-color: var(--primary); background: var(--primary); color: var(--surface); }
.tabs a:not([aria-current]) .count { background: var(--primary-tint); }

.pager { display: flex; flex-wrap: wrap; justify-content: flex-end; gap: 8px; margin-top: 12px; }
.pager .button { min-height: 48px; padding-inline: 16px; font-size: 0.875rem; }

@media (width <= 800px) {
  .card { padding: 16px; }
  .tabs a { flex: 40%; padding-inline: 4px; }
}
