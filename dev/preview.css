/* Phones wrap Korean at word boundaries and reserve no space for scroll bars. */
* {
  word-break: keep-all;
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its size, and therefore its lists keep their scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
