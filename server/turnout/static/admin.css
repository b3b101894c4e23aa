/* Parts that only the back office uses. */

.cluster,
.media,
.search {
  display: flex;
  align-items: center;
  gap: 12px;
}

.cluster {
  flex-wrap: wrap;
}

.multiline {
  white-space: pre-line;
}

time {
  white-space: nowrap;
}

.account {
  margin-left: auto;
}

.count {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 999px;
  background: var(--brand-fill);
  color: var(--brand-on-fill);
  font-size: 0.75rem;
  line-height: 20px;
  text-align: center;
}

.underlined {
  border-bottom: 1px solid var(--stroke-default);
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 600;
}

.search input[type='search'] {
  height: 44px;
  border-radius: 999px;
}

.pagination {
  justify-content: center;
}

.initial {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--brand-subtle);
  color: var(--brand-text);
  font-size: 1.125rem;
  font-weight: 700;
}

label .caption {
  display: block;
}

.linked-row {
  position: relative;
  padding-right: 48px;
}

.linked-row:hover {
  background: var(--bg-control);
}

.linked-row::before {
  content: '';
  position: absolute;
  top: calc(50% - 4px);
  right: 24px;
  padding: 3px;
  border: solid var(--fg-muted);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

.linked-row a {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

/* Extends the link over the whole row. */
.linked-row a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.notice,
.tag.approved {
  background: var(--success-subtle);
  color: var(--success-text);
}

.tag.pending {
  background: var(--warning-subtle);
  color: var(--warning-text);
}

.tag.suspended {
  background: var(--danger-subtle);
  color: var(--danger-text);
}

.tag.featured {
  background: var(--brand-subtle);
  color: var(--brand-text);
}

.tag.tcg {
  color: light-dark(#6236d0, #b9a1ff);
}

.tag.board {
  color: light-dark(#066e72, #4fdad7);
}

.tag.miniatures {
  color: light-dark(#b03c10, #ff9c78);
}

.tag.other {
  color: light-dark(#b01e70, #fb95ce);
}

.empty-state {
  padding: 56px 20px;
  text-align: center;
}

.empty-state img {
  width: 56px;
  margin-bottom: 8px;
  filter: grayscale(1);
  opacity: 0.4;
}

.report {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 20px 40px;
}

.report img {
  width: 160px;
  border-radius: 14px;
}

.report blockquote {
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--bg-control);
}

.report .cluster {
  justify-content: end;
  gap: 8px;
  margin-top: auto;
  padding-top: 8px;
}

dialog {
  width: min(400px, 100% - 32px);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 72%);
}

@media (width < 900px) {
  .site-header .tabs {
    order: 1;
    width: 100%;
  }

  .account .caption {
    display: none;
  }
}
