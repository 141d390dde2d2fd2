html {
  color-scheme: light dark;
  /* Each Latin face has one weight. The weight that styles ask for is meant for the Japanese fallback. */
  font-synthesis: none;
}

body {
  background: rgb(var(--surface));
  color: rgb(var(--on-surface));
  font-family: Roboto, "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", system-ui, sans-serif;
  accent-color: rgb(var(--primary));
  line-break: strict;
}

/* Short Japanese lines break between phrases. Running text and names may break anywhere, as they do in print. */
h1,
.text-center {
  word-break: auto-phrase;
}

/* As on a phone, a long word gives way, and does not push its neighbour out of the row. */
:where(.flex-1, .shrink) {
  min-width: 0;
}

:focus-visible {
  outline: 2px solid rgb(var(--primary));
}

/* Weaker than a class, so that a row which fills a list can draw the ring inside itself. */
:where(:focus-visible) {
  outline-offset: 2px;
}

/* A heading takes the focus only to start the keyboard there. It cannot be pressed. */
h1:focus-visible {
  outline: none;
}

/* Tailwind's own grey is too faint, and on the desk a placeholder is the value that will be saved. Once compiled, its
   rule also colours the empty field itself. */
body input::placeholder,
body input:placeholder-shown {
  color: rgb(var(--on-surface-variant));
}

/* Plain elements get the medium face as `Text` does: it is a family of its own. */
body .font-medium {
  font-family: RobotoMedium, "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", system-ui, sans-serif;
  font-weight: 600;
}

/* A camera that does not say which way it faces is shown mirrored, which suits a face but not a receipt. */
video {
  transform: none !important;
}
