/* Type and layout of the public pages and the back office. */

body {
  line-height: 1.45;
  overflow-wrap: anywhere;
}

:where(h1, h2, p, ul, dl, dd, blockquote) {
  margin: 0;
}

h1 {
  font-size: clamp(1.75rem, 6vw, 2.25rem);
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.375rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

main > h2 {
  margin-top: 20px;
}

a {
  color: var(--brand-text);
}

ul {
  padding-left: 20px;
}

strong,
dt {
  color: var(--fg-default);
  font-weight: 600;
}

.lead,
.muted,
.caption {
  color: var(--fg-muted);
}

.lead {
  font-size: 1.125rem;
}

.caption {
  font-size: 0.875rem;
  font-weight: 400;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 40px;
  padding: 0 max(16px, 50% - 504px);
  border-bottom: 1px solid var(--stroke-default);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 68px;
  font-size: 1.375rem;
  font-weight: 700;
}

.brand img {
  width: 36px;
}

main {
  max-width: 1040px;
  margin: 0 auto;
  padding: clamp(24px, 5vw, 44px) 16px 64px;
}

main.narrow {
  max-width: 720px;
}

main.single-form {
  max-width: 480px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack.compact {
  gap: 8px;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.card {
  padding: 20px;
  border: 1px solid var(--stroke-default);
  border-radius: 24px;
  background: var(--bg-card);
}

.rows {
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.rows > * {
  padding: 16px 20px;
}

.rows > * + * {
  border-top: 1px solid var(--stroke-default);
}

.facts p + .tag {
  margin-top: 8px;
}

@media (width >= 600px) {
  .facts > div {
    display: grid;
    grid-template-columns: 11rem 1fr;
  }
}
