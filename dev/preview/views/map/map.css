.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

/* Unlike the inline `hidden`, `clip` keeps a focused marker from scrolling the map. */
.map .ol-viewport {
  overflow: clip !important;
}

.map canvas {
  all: unset;
}

.map-attribution {
  position: absolute;
  right: 12px;
  bottom: 0;
  display: flex;
  align-items: center;
  font: 10px Inter-Medium;
  pointer-events: none;
}

.map-overlay:has(.map-marker) {
  z-index: 1;
}

.map-overlay:has([data-selected='true']) {
  z-index: 2;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map-pin {
  top: -43px;
  left: -22px;
  width: 44px;
  height: 44px;
  padding: 0 5px;
  transform-origin: bottom;
  transition: scale 180ms ease-out;
}

.map-pin[data-selected='true'] {
  scale: 1.32;
}

.map-pin-shape {
  display: block;
  filter: drop-shadow(0 2px 2px rgb(0 0 0 / 28%));
}

.map-pin-face {
  position: absolute;
  top: 5.5px;
  left: 10.5px;
  width: 23px;
  height: 23px;
  border-radius: 50%;
  background: #fff;
  font:
    13px/23px 'Noto Color Emoji',
    Inter-Bold;
  text-align: center;
  object-fit: cover;
}

.map-pin-badge {
  position: absolute;
  top: -4px;
  right: 0;
  width: 16px;
}

.map-cluster {
  translate: -50% -50%;
  padding: 5px;
  border-radius: 50%;
  background: color-mix(in srgb, currentcolor 20%, transparent);
}

.map-cluster-disc {
  display: grid;
  place-content: center;
  min-width: 38px;
  aspect-ratio: 1;
  box-sizing: border-box;
  padding: 0 4px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: currentcolor;
  font: 14px Inter-Bold;
}

.map-user-location {
  position: absolute;
  top: -10px;
  left: -10px;
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #0a84ff;
  box-shadow:
    0 1px 4px rgb(0 0 0 / 30%),
    0 0 0 10px rgb(10 132 255 / 16%);
  pointer-events: none;
}
