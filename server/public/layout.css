* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  min-height: 100vh;
  min-height: 100svh;
  background: radial-gradient(circle 360px at 0 0, var(--accent-tint), transparent) no-repeat
    var(--background);
  color: var(--text);
  font:
    400 0.9375rem / 1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

main {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: 27rem;
  margin: 0 auto;
  padding: 24px 16px;
}

@media (min-width: 600px) {
  main {
    margin: auto;
  }
}

header {
  padding: 0 4px;
}

.brand {
  color: var(--accent);
  font-size: 1.0625rem;
  font-weight: 600;
}

h1 {
  margin: 4px 0 8px;
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 1.15;
}

.summary {
  color: var(--text-secondary);
  text-wrap: pretty;
}

.mark {
  --mark-color: var(--accent);
  display: block;
  height: clamp(72px, 40vh - 170px, 168px);
  margin: 0 auto 8px;
  fill: none;
  stroke-linecap: round;
}

.mark-rings {
  fill: var(--mark-color);
  fill-opacity: 0.03;
  stroke: var(--mark-color);
  stroke-opacity: 0.28;
}

.mark-link {
  stroke: var(--mark-color);
  stroke-width: 1.75;
}

.mark-node {
  fill: var(--surface);
  stroke: var(--mark-color);
  stroke-width: 1.75;
}

.mark-dot {
  fill: var(--mark-color);
}

.mark-signal {
  stroke: var(--on-accent);
  stroke-width: 3;
}

.error-page header {
  margin: auto 0;
  text-align: center;
}

.error-page .mark {
  --mark-color: var(--text-secondary);
  height: 168px;
  margin-bottom: 32px;
}

.error-page .mark-link {
  stroke-dasharray: 1 5;
}

.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

.pill {
  padding: 4px 12px;
  border-radius: 1em;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.75rem;
  font-weight: 600;
}

.recovery-code {
  padding: 16px 8px;
  border-radius: var(--radius-tile);
  background: var(--accent-tint);
  font-size: 1.1875rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-align: center;
  text-wrap: balance;
  -webkit-user-select: all;
  user-select: all;
}

.recovery-code span {
  display: inline-block;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
