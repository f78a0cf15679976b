.photos { display: flex; flex-wrap: wrap; gap: 12px; }
.photos > button { position: relative; min-width: 120px; min-height: 120px; padding: 0; overflow: hidden; border: 0; border-radius: 14px; background: var(--background); cursor: zoom-in; }
.photos > button img { display: block; max-width: 100%; max-height: 286px; margin: auto; }
.photos > button .icon-button { position: absolute; right: 8px; bottom: 8px; width: 36px; height: 36px; }

.photo-viewer { width: 100%; height: 100%; padding: 16px; border: 0; background: var(--navy); }
.photo-viewer img { display: block; width: 100%; height: 100%; object-fit: contain; }
.photo-viewer .icon-button { position: absolute; top: 16px; right: 16px; outline-color: var(--accent); }

.location { display: grid; grid-template-columns: 300px minmax(0, 1fr); gap: 8px 24px; align-items: center; }
.location .badge { font-size: 0.875rem; }

.diagram { display: grid; align-self: stretch; padding: 8px 16px 12px; border-radius: 14px; background: var(--tint); }
.diagram > svg { width: 100%; max-height: 260px; }
.diagram line { stroke: var(--tone); stroke-width: 2; }
.diagram .limit { fill: var(--surface); stroke: var(--primary); stroke-dasharray: 5 4; stroke-width: 1.5; }
.diagram .accuracy { fill: var(--tone); fill-opacity: 0.2; }
.diagram .site { fill: var(--primary); }
.diagram .capture { fill: var(--tone); stroke: var(--surface); stroke-width: 2; }
.diagram .compass { fill: var(--text-muted); font-size: 12px; text-anchor: middle; }

.key { display: flex; align-items: center; gap: 8px; font-size: 0.75rem; font-weight: 500; }
.key::before { content: ""; width: 10px; height: 10px; }
.site-key::before { border-radius: 3px; background: var(--primary); }
.capture-key::before, .accuracy-key::before { border-radius: 50%; background: var(--tone); }
.accuracy-key::before { opacity: 0.3; }

progress { display: block; width: 100%; height: 10px; margin-block: 4px 8px; overflow: hidden; border: 0; border-radius: 5px; background: var(--primary-tint); appearance: none; --ribs: repeating-linear-gradient(60deg, var(--accent) 0 6px, var(--accent-text) 6px 7px); }
progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { background: var(--ribs); }
progress::-moz-progress-bar { background: var(--ribs); }

.totals { padding-inline: 16px; border-radius: 14px; background: var(--background); }
.totals dt { color: var(--text); }
.totals dd { font-size: 1rem; font-weight: 600; white-space: nowrap; }

@container (width < 620px) {
  .location { grid-template-columns: minmax(0, 1fr); }
}
