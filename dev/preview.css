/* Phones draw the app in their own font; Roboto makes the preview look like one. */
body * {
  font-family: Roboto, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic", sans-serif !important;
}

/* Text fields show focus with their own border. */
input,
textarea {
  outline: none;
}
