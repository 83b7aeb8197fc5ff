export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --primary: light-dark(#0b5f58, #7fd4c9);
  --surface: light-dark(#fff, #1a2222);
  --secondary: light-dark(#566260, #a9b6b4);
  --line: light-dark(#d3dad8, #384544);
}
body {
  margin: 0;
  background: light-dark(#f3f5f4, #101617);
  color: light-dark(#17201f, #e6edeb);
  font: 16px/1.4 system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
}
main { display: grid; gap: 16px; max-width: 760px; margin: auto; padding: 24px 16px; }
h1, h2, p { margin: 0; overflow-wrap: anywhere; }
small, form p, .empty, thead { color: var(--secondary); font-size: 14px; font-weight: 400; }
small { display: block; white-space: pre-line; }
form, article, .empty { border-radius: 16px; background: var(--surface); overflow: hidden; }
.empty { padding: 48px 16px; text-align: center; }
.controls { display: flex; flex-wrap: wrap; gap: 16px; }
form { flex: 1 1 240px; display: grid; gap: 8px; justify-items: start; padding: 16px; }
form h2 { font-size: 16px; }
output { color: var(--primary); font-size: 26px; font-weight: 700; }
output.error { color: light-dark(#b3261e, #ffb4ab); }
button {
  height: 48px; padding: 0 24px; align-self: end; border: 1px solid var(--line); border-radius: 24px;
  background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer;
}
article header { padding: 16px; background: #0b5f58; color: #fff; }
article header p { color: #cdebe6; font-size: 14px; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 8px; text-align: right; font-weight: 500; }
td { white-space: nowrap; font-weight: 400; }
tr > :first-child { padding-left: 16px; text-align: center; }
tr > :nth-child(2) { width: 60%; text-align: left; overflow-wrap: anywhere; }
tr > :last-child { padding-right: 16px; }
tbody tr { border-top: 1px solid var(--line); }
.disc {
  display: inline-block; min-width: 24px; border: 3px solid var(--primary); border-radius: 16px;
  font-size: 12px; font-weight: 700; line-height: 24px;
}
@media (width < 480px) {
  table { font-size: 14px; }
  th, td { padding-inline: 4px; }
}
`;
