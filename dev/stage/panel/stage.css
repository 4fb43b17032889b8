@import './devices.css';

.stage {
  height: 100vh;
}
.stage :is(h2, h3, p, ol) {
  margin: 0;
  padding: 0;
}
.stage h2 {
  font: 18px Inter-Bold;
}
.stage h3 {
  flex: 1;
  font: 14px Inter-SemiBold;
}
.stage button {
  border: 0;
  padding: 0;
  cursor: pointer;
}
.stage button:is(:active, :disabled) {
  opacity: 0.7;
}

/* The tab fits in the app's page margin. */
.stage-tab {
  position: fixed;
  top: 50%;
  right: 0;
  display: grid;
  justify-items: center;
  align-content: center;
  gap: 4px;
  width: 13px;
  height: 116px;
  translate: 0 -50%;
  border-radius: 8px 0 0 8px;
  background: var(--badge);
  color: var(--text);
}
.stage-tab > span {
  font: 10px/13px Inter-SemiBold;
  writing-mode: vertical-rl;
}

.stage-panel {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  width: 342px;
  height: 100%;
  border-left: 1px solid var(--border);
  background: var(--panel);
  contain: strict;
}
.stage-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 12px 12px 16px;
}
.stage-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 0 12px 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.stage-card,
.stage-switches {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--row);
}
.stage-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 10px 12px;
}
.stage-row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.stage-columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 6px;
  text-align: center;
  white-space: nowrap;
}
.stage-detail,
.stage-address,
.stage-messages {
  display: block;
  color: var(--textMuted);
  font: 12px/17px Inter-Regular;
  font-variant-numeric: tabular-nums;
}
.stage-address {
  color: var(--textSoft);
  user-select: text;
}
.stage-messages li {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.stage-messages li:first-child {
  color: var(--text);
}
.stage .stage-warning {
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--standbyFill);
  color: var(--standby);
  font-size: 13px;
}
.stage-button {
  min-width: 48px;
  min-height: 48px;
  border-radius: 14px;
  background: var(--badge);
  color: var(--text);
  font: 14px Inter-SemiBold;
}
.stage-primary,
.stage-button[aria-pressed='true'] {
  background: var(--text);
  color: var(--textInverse);
}
.stage-switches {
  padding: 0 12px 4px;
}
.stage-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  font: 14px Inter-SemiBold;
  cursor: pointer;
}
.stage-switch button {
  width: 44px;
  height: 26px;
  border-radius: 13px;
  background: var(--outline);
}
.stage-switch button::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  margin: 3px;
  border-radius: 50%;
  background: var(--page);
  transition: translate 200ms;
}
.stage-switch [aria-checked='true'] {
  background: var(--text);
}
.stage-switch [aria-checked='true']::before {
  translate: 18px;
}
