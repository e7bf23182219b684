html {
  --panel-width: 330px;
}

#panel {
  background: none;
  border: 0;
  color: #fff;
  color-scheme: dark;
  font: 13px/18px Montserrat-Medium;
  inset: 0 0 0 auto;
  padding: 0;

  aside {
    background: #12121f;
    border-left: 1px solid #2c3e50;
    box-sizing: border-box;
    height: 100dvh;
    max-width: 100vw;
    overflow-y: auto;
    padding: 16px;
    scrollbar-width: thin;
    width: var(--panel-width);
  }

  header {
    align-items: center;
    display: flex;
    justify-content: space-between;
  }

  section {
    border-top: 1px solid #2c3e50;
    display: grid;
    gap: 6px;
    margin-top: 12px;
    padding-top: 10px;
  }

  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }

  h1 {
    font: 16px Montserrat-Bold;
  }

  h2 {
    color: #93a8f5;
    font: 13px/20px Montserrat-SemiBold;
  }

  p,
  dt,
  .field label {
    color: #b0bec5;
  }

  dd {
    font-family: Montserrat-Bold;
  }

  button,
  select,
  [type='datetime-local'] {
    background: #16213e;
    border: 1px solid #2c3e50;
    border-radius: 8px;
    box-sizing: border-box;
    color: inherit;
    cursor: pointer;
    font: inherit;
    height: 32px;
    min-width: 0;
    padding: 0 8px;
  }

  :focus-visible {
    outline: 2px solid #93a8f5;
  }

  button:active,
  [aria-pressed='true'] {
    background: #4c68d8;
  }

  .field {
    align-items: center;
    display: grid;
    gap: 4px;
    grid-template-columns: 104px 1fr;
  }

  .buttons {
    display: grid;
    gap: 6px;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }

  .columns {
    display: grid;
    gap: 6px;
    grid-template-columns: 1fr 1fr;
  }

  .checkbox {
    accent-color: #5c7aea;
    align-items: center;
    cursor: pointer;
    display: flex;
    gap: 4px;
  }

  /* It fits in the margin that every screen leaves at its edge. */
  .handle {
    background: #4c68d8;
    border: 0;
    border-radius: 8px 0 0 8px;
    display: block;
    color: #fff;
    font-size: 10px;
    line-height: 14px;
    padding: 8px 0;
    writing-mode: vertical-rl;
  }
}

/* The body is the device's screen. */
@media (min-width: 900px) {
  html[data-frame] {
    display: grid;
    padding-right: var(--panel-width);
    place-items: center;

    body {
      border-radius: 24px;
      box-shadow:
        0 0 0 6px #000,
        0 0 0 8px #2c3e50;
      contain: strict;
      height: min(var(--frame-height), 100dvh - 32px);
      width: min(var(--frame-width), 100% - 48px);
    }
  }

  [data-frame='phone'] {
    --frame-height: 844px;
    --frame-width: 390px;
  }

  [data-frame='small'] {
    --frame-height: 568px;
    --frame-width: 320px;
  }

  [data-frame='tablet'] {
    --frame-height: 820px;
    --frame-width: 1180px;
  }
}
