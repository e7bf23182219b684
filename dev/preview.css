@font-face {
  font-family: Montserrat-Regular;
  src: url('../src/assets/fonts/Montserrat-Regular.ttf');
}

@font-face {
  font-family: Montserrat-Medium;
  src: url('../src/assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../src/assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: Montserrat-Bold;
  src: url('../src/assets/fonts/Montserrat-Bold.ttf');
}

html {
  background: #0b0b14;
  height: 100%;
  overflow: hidden;
}

body {
  background: #1a1a2e;
  height: 100%;
  margin: 0;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* FieldFrame draws the focus indicator. */
input,
textarea {
  outline: none;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

.loading {
  color: #b0bec5;
  font-family: Montserrat-Medium, sans-serif;
  margin: auto;
}

.camera-view {
  height: 100%;
  inset: 0;
  object-fit: cover;
  position: absolute;
  width: 100%;
}

.simulated-view {
  background: #59627f;
  display: grid;
  place-items: center;
}

/* The scan frame is above the middle of the screen. */
.card-view {
  box-sizing: border-box;
  padding-bottom: 16vh;
}

[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
