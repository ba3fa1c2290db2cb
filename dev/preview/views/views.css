.date-time-picker {
  height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: rgb(120 120 128 / 14%);
  font: 16px Inter-Medium;
}

.pager {
  position: absolute;
  inset: 0;
  overflow: clip;
}

.pager,
.pager * {
  touch-action: pan-y;
}

.pager-track {
  position: relative;
  display: flex;
  height: 100%;
}

.pager-track[data-dragging='false'] {
  transition: left 250ms ease-out;
}

.pager-page {
  display: grid;
  flex: 0 0 100%;
  grid-template: 100% / 100%;
  min-width: 0;
}
