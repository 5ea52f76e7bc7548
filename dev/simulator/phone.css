/* A phone draws no focus ring around a text field and no tap highlight. */
input:focus,
textarea:focus {
  outline: none;
}

body {
  -webkit-tap-highlight-color: transparent;
}

/* Dragging selects no text on a phone, and a field's selection has its selectionColor. */
svg {
  user-select: none;
}

::selection {
  background: #facc1555;
}

/* The view capture measures baselines with an inline image, which Tailwind's reset makes a block. */
body > div > img {
  display: inline !important;
}
