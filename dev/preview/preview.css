/* Keeps the preview at a phone's width in a desktop window. */
#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  box-shadow: 0 0 0 100vmax #64748b;
}

/* A phone draws no focus ring around a text input and no scrollbar track. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
