* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 16px 16px 32px;
  font:
    1rem/1.5 Figtree,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  color: var(--ink);
  background: var(--canvas);
}

:lang(ko) {
  word-break: keep-all;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
}

header img {
  border-radius: 8px;
}

header strong {
  flex-grow: 1;
  font-size: 1.25rem;
  color: var(--brand);
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

h1 {
  font-size: 1.25rem;
}

h2,
h3 {
  font-size: 1rem;
}

header span,
.explanation p,
.disclaimer {
  font-size: 0.875rem;
  color: var(--inkMuted);
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
}

.notice p {
  font-size: 0.875rem;
}

.low {
  color: var(--low);
  background: var(--lowSoft);
}

.medium {
  color: var(--medium);
  background: var(--mediumSoft);
}

.high {
  color: var(--high);
  background: var(--highSoft);
}

.photo {
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: contain;
  border-radius: 12px;
  background: var(--well);
}

.item-name {
  overflow: hidden;
  font-size: 1.5rem;
  line-height: 1.35;
}

.range {
  padding: 16px;
  border-radius: 16px;
  color: var(--onHero);
  background: var(--hero);
}

.range-value {
  font-size: clamp(1.25rem, 7vw, 2rem);
  font-weight: 700;
  line-height: 1.25;
  color: var(--accent);
}

.range-explanation {
  font-size: 0.875rem;
  color: var(--onHeroMuted);
}

dl {
  padding: 4px 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
}

dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 8px 0;
}

dl div + div {
  border-top: 1px solid var(--divider);
}

dt {
  color: var(--inkMuted);
}

dd {
  overflow: hidden;
  font-weight: 600;
}

.badge {
  display: inline-block;
  margin-inline-start: 4px;
  padding: 0 8px;
  border-radius: 1rem;
  font-size: 0.875rem;
}

.button {
  padding: 12px 16px;
  border-radius: 8px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  color: var(--onFill);
  background: var(--brand);
}

.button:active {
  opacity: 0.8;
}
