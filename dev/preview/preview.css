html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

body.framed {
  display: grid;
  place-items: center;
  background: #e4e6ee;
}

.framed #root {
  display: none;
}

.framed iframe {
  width: 390px;
  height: min(844px, calc(100vh - 48px));
  border: 10px solid #15161c;
  border-radius: 32px;
  box-shadow: 0 24px 64px rgb(21 22 28 / 25%);
}

/* A browser scrolls an `overflow: hidden` box to a focused field, which displaces a sliding sheet. */
[data-testid='overlay-layer'] {
  overflow: clip;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
