/*
 * On a phone, a screen keeps its layout while another covers it. The browser's stack collapses it
 * instead, so a list there would measure empty rows, render all of them and lose its position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
