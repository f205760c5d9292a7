@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #d3dce2;
  font:
    13px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.preview {
  display: flex;
  height: 100dvh;
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;
}

/* A phone draws no focus ring around a text input. */
:is(.phone, [aria-modal]) :is(input, textarea) {
  outline: none;
}

.back-office {
  flex: 1;
  overflow: auto;
  padding: 24px 24px 24px 0;
  color: #2b2b2b;
  accent-color: #07726f;

  h1 {
    margin: 0;
    font-size: 20px;
  }
  p {
    margin: 0 0 12px;
  }
  h2 {
    margin: 0 0 8px;
    font-size: 15px;
  }
  .panels {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(310px, 1fr));
    column-gap: 12px;
  }
  section {
    break-inside: avoid;
    margin-bottom: 12px;
    padding: 14px;
    border-radius: 10px;
    background: #fff;
  }
  ul {
    max-height: 280px;
    margin: 0;
    padding: 0;
    overflow: auto;
    list-style: none;
  }
  li {
    padding: 6px 0;
    border-top: 1px solid #e4eaee;
    overflow-wrap: anywhere;
  }
  small {
    display: block;
    font-size: 12px;
    color: #5f5f5f;
  }
  .controls {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
    margin-top: 6px;
  }
  .controls > span {
    flex: 1;
  }
  .controls > span::first-letter {
    text-transform: uppercase;
  }
  form.controls > input {
    flex: 1;
    width: 0;
  }
  li.controls {
    margin-top: 0;
  }
  button,
  input,
  select {
    max-width: 100%;
    padding: 4px 6px;
    border: 1px solid #9aa8b0;
    border-radius: 6px;
    background: #fff;
    color: inherit;
    font: inherit;
  }
  button {
    cursor: pointer;
  }
  button:disabled {
    opacity: 0.5;
    cursor: default;
  }
  button[aria-pressed='true'] {
    border-color: #07726f;
    background: #07726f;
    color: #fff;
  }
  [role='alert']:not(:empty) {
    position: sticky;
    top: 0;
    padding: 10px 14px;
    border-radius: 8px;
    background: #fdecea;
    color: #b3261e;
  }
}

@media (width >= 800px) {
  /* React Native for Web puts dialogs over the whole window. These keep them inside the phone. */
  .phone,
  body > div:not(.preview):has([aria-modal]) {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    margin: 24px;
    border-radius: 24px;
  }

  .phone {
    box-shadow: 0 8px 32px rgb(16 40 52 / 25%);
  }

  body > div:not(.preview):has([aria-modal]) {
    position: fixed;
    inset: 0;
    contain: paint;
  }
}
