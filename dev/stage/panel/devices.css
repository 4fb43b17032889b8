.stage-scene {
  border-radius: 10px;
  background: var(--page);
}
.stage-scene text {
  fill: var(--textMuted);
  font: 9px Inter-SemiBold;
  text-anchor: middle;
}
.stage-beam {
  mix-blend-mode: screen;
}
.stage-levels {
  flex: 1;
  min-width: 0;
  height: 17px;
  border-bottom: 1px solid var(--outline);
  box-sizing: border-box;
  fill: var(--textSoft);
}
.stage-bulb {
  width: 24px;
  height: 24px;
  margin: 2px auto 4px;
  border: 1px solid var(--outline);
  border-radius: 50%;
  background: currentcolor;
  box-shadow: 0 0 14px currentcolor;
  transition-property: color;
  transition-timing-function: linear;
}
.stage-screen {
  display: grid;
  place-content: center;
  height: 64px;
  margin-bottom: 4px;
  overflow: hidden;
  border-radius: 10px;
  background-color: var(--page);
}
.stage-screen strong {
  font: 18px Inter-Bold;
  font-variant-numeric: tabular-nums;
}
.stage-screen:is([data-phase='playing'], [data-phase='paused']) {
  background-image: linear-gradient(90deg, #1e1b4b, #4338ca, #86198f, #1e1b4b);
  color: var(--text);
}
.stage-pad {
  position: relative;
  height: 130px;
  overflow: hidden;
  border-radius: 10px;
  cursor: crosshair;
  touch-action: none;
  background: radial-gradient(var(--badge) 1px, transparent 1.5px) center / 18px
    18px var(--page);
}
.stage-pad > div {
  position: absolute;
  width: 24px;
  height: 24px;
  translate: -50% 50%;
  border-radius: 50%;
  background: var(--text);
}
