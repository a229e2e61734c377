html {
  height: 100%;
  background: #dde4ec;
  color-scheme: light;
}

/* Modals are fixed children of the body. The transform keeps them in the phone's column. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  background: #f6f8fa;
  box-shadow: 0 0 32px rgb(35 62 85 / 25%);
}

#root {
  display: flex;
  height: 100%;
}

/*
 * A screen behind another is hidden but keeps its size, as on a phone. With no
 * size, its list would mount every row and lose its place.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

#root [aria-hidden='true'] :is(main, nav) {
  visibility: hidden;
}
