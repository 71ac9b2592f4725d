/* Running text: headings, paragraphs and lists. */
@import './status.css';

main {
  padding: 24px;
  font-size: 1.125rem;
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}
h3,
dt {
  margin-top: 16px;
  font-size: inherit;
  font-weight: 700;
}
main > p,
section > p {
  margin-top: 8px;
}
dd {
  color: var(--onSurfaceVariant);
}
ul {
  padding-left: 24px;
}
