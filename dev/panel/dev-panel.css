body:has(.panel-columns) {
  background: var(--panel-secondary);
}

/* The app's root and each modal portal. The transform makes it the containing block of fixed children. */
body:has(.panel-columns) > div:not(:empty) {
  position: fixed;
  inset: 0 auto 0 24px;
  width: 390px;
  height: min(844px, 100vh - 36px) !important;
  margin: auto;
  overflow: hidden;
  border-radius: 28px;
  box-shadow: 0 0 0 8px black;
  transform: translateZ(0);
  rotate: var(--frame-rotation);
}

/* A sideways frame keeps its full length, and the panel moves below it or further right. */
body.frame-sideways:has(.panel-columns) > div:not(:empty) {
  --frame-length: min(844px, 100vw - 48px);
  inset: calc(213px - var(--frame-length) / 2) auto auto calc(var(--frame-length) / 2 - 171px);
  height: var(--frame-length) !important;
}

.frame-sideways #dev-panel {
  inset: 426px 0 0;
}

@media (min-width: 1220px) {
  .frame-sideways #dev-panel {
    inset: 0 0 0 884px;
  }
}

#dev-panel:empty {
  display: none;
}

#dev-panel {
  position: fixed;
  inset: 0 0 0 430px;
  padding: 16px;
  overflow-y: auto;
  color: var(--panel-foreground);
  color-scheme: dark;
  accent-color: var(--panel-primary);
  font:
    13px/1.4 Geist_400Regular,
    sans-serif;
}

.panel-columns {
  columns: 300px;
  column-gap: 12px;
}

#dev-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  break-inside: avoid;
  border: 1px solid var(--panel-border);
  border-radius: 14px;
  background: var(--panel-card);
}

#dev-panel h2 {
  color: var(--panel-primary);
  font:
    12px GeistMono_500Medium,
    monospace;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

#dev-panel label {
  display: flex;
  align-items: center;
  gap: 8px;
}

#dev-panel label > span {
  flex: 1;
}

#dev-panel label > code {
  width: 40px;
  text-align: right;
}

#dev-panel :is(button, select, input[type='text']) {
  padding: 4px 10px;
  border: 1px solid var(--panel-border);
  border-radius: 8px;
  background: var(--panel-secondary);
}

#dev-panel :is(p, li) {
  color: var(--panel-muted-foreground);
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
