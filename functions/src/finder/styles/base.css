/* The build declares each `--role` of domain/src/palette.ts that a page uses. */
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--onSurface);
  font:
    1rem/1.5 Roboto,
    system-ui,
    sans-serif;
  word-break: break-word;
  color-scheme: light dark;
}
svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}
a {
  color: var(--primary);
  text-underline-offset: 5px;
}
header,
main {
  padding: 16px;
}
header div,
footer {
  display: flex;
  align-items: center;
}
header > div,
main {
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
}
header {
  background: var(--header);
  color: var(--onHeader);
}
header svg {
  width: 32px;
  height: 32px;
  margin-right: 12px;
  padding: 4px;
  border-radius: 8px;
  background: var(--brand);
  color: var(--onBrand);
  fill-rule: evenodd;
}
header b {
  flex: 1;
  font-size: 1.125rem;
}
header a {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--headerControl);
  color: var(--onHeader);
  font-weight: 700;
  text-decoration: none;
}
.tag {
  padding-top: 12px;
}
.tag svg {
  width: 56px;
  height: 56px;
  padding: 12px;
  border-radius: 12px;
}
.tag div {
  display: block;
}
/* In every stylesheet, `vw` limits how far the browser's text size enlarges large text. */
h1 {
  font-size: min(1.5rem, 10vw);
}
main {
  flex: 1;
}
footer {
  flex-wrap: wrap;
  justify-content: center;
  color: var(--onSurfaceVariant);
}
footer svg {
  width: 18px;
  margin-right: 8px;
}
footer a {
  padding: 12px;
}
/* A phone's browser enlarges text by page zoom: 200% leaves a viewport of about 180 px. */
@media (max-width: 260px) {
  header,
  main {
    padding: 8px;
  }
  header b {
    font-size: 0;
  }
  .tag svg,
  .button svg {
    display: none;
  }
}
