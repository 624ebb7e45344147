@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 500;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

html {
  height: 100%;
  background: #07313f;
}

/* A phone-width column. The transform confines fixed-position modals to it. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
