/* The television page. 1rem is 10 px at 1920×1080 and scales with the screen. */

html {
  font-size: 0.9259vh;
}

@media (max-aspect-ratio: 16/9) {
  html {
    font-size: 0.5208vw;
  }
}

body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  padding: 4rem 6.4rem;
  overflow: hidden;
  font-size: 2.8rem;
  font-variant-numeric: tabular-nums;
}

h1,
h2,
p,
ol {
  margin: 0;
  padding: 0;
}

p,
small,
.record,
.opponents {
  color: var(--fg-muted);
  font-weight: 400;
}

h1,
header p,
.name,
.opponents {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

header {
  display: flex;
  flex: 0 0 13rem;
  align-items: center;
  margin-bottom: 2.4rem;
}

header img {
  width: 9.6rem;
}

h1,
.round strong {
  font-size: 5.6rem;
  letter-spacing: -0.02em;
}

.event {
  flex: 1;
  min-width: 0;
  margin: 0 4rem 0 2.4rem;
}

.round {
  color: var(--brand-text);
  text-align: right;
}

.timer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 54rem;
  height: 100%;
  margin-left: 4rem;
  padding: 0 3.6rem;
  border-radius: 2.8rem;
  background: var(--brand-fill);
  color: var(--brand-on-fill);
  font-weight: 600;
}

.timer strong {
  font-size: 9.6rem;
  letter-spacing: -0.02em;
}

.timer.paused {
  background: var(--bg-control);
  color: var(--fg-default);
}

.timer.expired {
  background: var(--danger-fill);
  color: var(--danger-on-fill);
}

.offline {
  display: none;
  margin-right: 1.2rem;
  color: var(--warning-text);
  font-weight: 600;
}

.disconnected .offline {
  display: inline;
}

main {
  display: flex;
  flex: 1;
}

.panel {
  flex: 1;
  min-width: 0;
}

.standings {
  flex: 0 0 54rem;
  margin-left: 4rem;
}

.panel h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 1.4rem;
  font-size: 3.2rem;
  font-weight: 600;
}

small {
  font-size: 2.2rem;
}

.two-columns {
  column-count: 2;
  column-gap: 1.2rem;
}

li {
  display: flex;
  align-items: center;
  height: 6rem;
  margin-bottom: 0.6rem;
  padding: 0 2rem 0 0.6rem;
  border-radius: 1.6rem;
  background: var(--bg-card);
  break-inside: avoid;
}

.large li {
  height: 9rem;
  margin-bottom: 0.9rem;
  padding-left: 1.2rem;
}

.panel:not(.standings) .large {
  font-size: 3.9rem;
}

.number {
  flex: 0 0 2.3em;
  margin-right: 0.6em;
  border-radius: 1.1rem;
  background: var(--bg-control);
  font-weight: 700;
  line-height: 1.7;
  text-align: center;
}

.pairings li:not(.decided) .number,
.rank-1 {
  background: var(--brand-fill);
  color: var(--brand-on-fill);
}

.names {
  display: flex;
  flex: 1;
  align-items: baseline;
  min-width: 0;
}

.name,
.name-suffix {
  font-weight: 600;
}

.name-suffix {
  white-space: pre;
}

.pairings .name {
  flex: none;
  max-width: 70%;
}

.opponents,
.record {
  margin-left: 0.6em;
  font-size: 0.8em;
}

.check {
  width: 0.42em;
  height: 0.78em;
  margin: -0.2em 0.2em 0 0.6em;
  border: solid var(--success-text);
  border-width: 0 0.13em 0.13em 0;
  transform: rotate(45deg);
}

.points,
.xp {
  min-width: 3.2em;
  font-weight: 700;
  text-align: right;
}

.xp {
  min-width: 5.6em;
  color: var(--brand-text);
}

.notice {
  margin: auto;
  text-align: center;
}

.notice img {
  width: 22rem;
}

.notice h2 {
  margin: 3.2rem 0 1.6rem;
  font-size: 8.8rem;
  letter-spacing: -0.02em;
}

.notice p {
  font-size: 4rem;
}
