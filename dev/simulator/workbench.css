.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    13px/1.4 Inter_500Medium,
    system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  isolation: isolate;
  background: #fff;
}
/* Unlike a phone, a browser scrolls hidden overflow to reach a control, which would displace an opening sheet. */
.phone [style*='overflow: hidden'] {
  overflow: clip !important;
}
/* An inactive tab stays in the DOM behind the active one, where the keyboard could still focus its controls. */
.phone [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

.marker {
  position: absolute;
  cursor: pointer;
  user-select: none;
}
.marker svg {
  display: block;
  overflow: visible;
}
.marker[data-traveller] {
  pointer-events: none;
}

.waiting {
  margin: auto;
  padding: 32px;
  font-size: 16px;
  text-align: center;
  animation: appear 0s 1s backwards;
}
@keyframes appear {
  from {
    visibility: hidden;
  }
}
.panel {
  position: fixed;
  inset: 0;
  box-sizing: border-box;
  padding: 16px 20px;
  overflow-y: auto;
  color: #e8edf5;
  background: #111827;
}
.fold {
  position: fixed;
  top: 42%;
  left: 0;
  padding: 8px 1px;
  font: inherit;
  font-size: 10px;
  color: #fff;
  background: #111827;
  border: 0;
  border-radius: 0 6px 6px 0;
  writing-mode: vertical-rl;
  cursor: pointer;
}
.fold[aria-expanded='true'] {
  background: #0056cc;
}
.wide {
  align-items: center;
  justify-content: center;
  gap: 28px;
  background: #e7ebf2;
}
.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 6px solid #111827;
  border-radius: 20px;
}
.wide .panel {
  position: static;
  width: 410px;
  height: min(856px, 100vh - 20px);
  border-radius: 20px;
}
.panel h1,
.panel h2 {
  margin: 0;
  font:
    18px Inter_900Black,
    system-ui,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.panel h2 {
  margin: 12px 0 4px;
  font-size: 12px;
  color: #8fc1ff;
}
.panel p,
.panel ol {
  margin: 4px 0;
  color: #b9c2d0;
}
.choice {
  display: grid;
  grid-template-columns: 96px 1fr;
  align-items: baseline;
  margin: 3px 0;
}
.choice div {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
}
.choice button {
  flex: 1 1 auto;
  padding: 3px 8px;
  font: inherit;
  color: inherit;
  background: #273244;
  border: 0;
  border-radius: 4px;
  cursor: pointer;
}
.choice button[aria-pressed='true'] {
  color: #fff;
  background: #0a66e0;
}
