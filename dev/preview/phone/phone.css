@import '../fonts.css';

html {
  color-scheme: light dark;
  background: light-dark(#fff, #000);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* The launch screen, shown until the phone has booted. */
body:not(:has(#root))::before {
  content: '';
  position: absolute;
  inset: 0;
  width: 96px;
  height: 96px;
  margin: auto;
  border-radius: 22%;
  background: url('../../../assets/icons/classic.png') center / cover;
}

#root {
  position: relative;
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

img {
  -webkit-user-drag: none;
}

/* A phone draws no focus ring, and a field has no intrinsic minimum width. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* Under `display: none` a FlashList measures 0 px and mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  /* Turns black over a light screen and white over a dark one. */
  backdrop-filter: blur(16px) grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}

.status-bar {
  top: 0;
  width: 130px;
  height: 47px;
}

.status-bar-time {
  left: 0;
  clip-path: url('#status-bar-time');
}

.status-bar-icons {
  right: 0;
  clip-path: url('#status-bar-icons');
}

.status-bar-shapes {
  position: absolute;
  font: 16px Inter-SemiBold;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.home-screen {
  display: flex;
  flex: 1;
  gap: 24px;
  align-items: start;
  padding: 76px 26px;
  background: linear-gradient(165deg, #21356e, #6d4a9c 55%, #b8576b);
}

.home-screen-app {
  display: grid;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: #fff;
  font: 12px Inter-Medium;
  cursor: pointer;
}

.home-screen-app img {
  width: 62px;
  border-radius: 14px;
}
