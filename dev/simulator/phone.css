/* A phone draws no focus ring around a text field and no tap highlight. */
input:focus,
textarea:focus {
  outline: none;
}

body {
  -webkit-tap-highlight-color: transparent;
}
