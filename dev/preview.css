/* Phones wrap Korean at word boundaries and reserve no space for scroll bars. */
* {
  word-break: keep-all;
  scrollbar-width: none;
}
