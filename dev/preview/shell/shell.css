@import '../fonts.css';

body {
  margin: 0;
}

.shell {
  display: flex;
  gap: 56px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  padding: 0 32px;
  background: light-dark(#e6e9f0, #15171c);
  color: light-dark(#14161a, #f2f3f5);
  font: 13px Inter-Regular;
}

.phone {
  position: relative;
  flex: none;
  max-height: calc(100dvh - 48px);
  padding: 10px;
  border-radius: 58px;
  background: #050506;
  box-shadow:
    0 0 0 1.5px #3c3e44,
    0 0 0 3px #8a8d96,
    0 30px 70px rgb(16 22 40 / 38%);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: light-dark(#fff, #000);
  /* The filter composites the frame as one layer. With a plain `border-radius`, Chromium ignores the status bar's clip paths. */
  clip-path: inset(0 round 48px);
  filter: opacity(1);
}

/* The camera housing. */
.phone::before {
  content: '';
  position: absolute;
  z-index: 1;
  top: 20px;
  left: 37%;
  width: 26%;
  height: 29px;
  border-radius: 15px;
  background: #000;
}

/* The side button. */
.phone::after {
  content: '';
  position: absolute;
  top: 24%;
  right: -6px;
  width: 4px;
  height: 92px;
  border-radius: 0 3px 3px 0;
  background: #6f727b;
}

@media (width < 760px) {
  .shell {
    padding: 0;
  }

  .phone {
    display: contents;
  }

  .phone iframe {
    clip-path: none;
  }

  .phone::before,
  .phone::after,
  .shell .panel {
    display: none;
  }
}
